import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints } from '@/api';
import { BottomSheet, ChipGroup, Field, Text, TextField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { createTextSchema } from '@/utils/validation';

import { FormField } from './FormField';
import { SubmitButton } from './SubmitButton';

const categories = ['Harassment', 'Hate or abuse', 'Inappropriate', 'Spam', 'Something else'];
const categoryOptions = categories.map((category) => ({ value: category, label: category }));

/** The API takes one `reason`: the category, then this separator and the details. */
const separator = ': ';
const maxDetailsLength =
  constraints.ReportRequest.reason.maxLength -
  Math.max(...categories.map((category) => (category + separator).length));

const schema = z.object({
  category: z.string().min(1, 'Choose a reason.'),
  details: createTextSchema({ maxLength: maxDetailsLength }),
});

interface ReportFormProps {
  /** Tells the reporter what the captains will see. */
  disclosure: string;
  /** Rejects with the ApiError of a failed request. */
  sendReport: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

interface ReportSheetProps extends ReportFormProps {
  title: string;
  visible: boolean;
}

function ReportForm({ disclosure, sendReport, onClose }: ReportFormProps): ReactNode {
  const showToast = useToast();
  const form = useApiForm({
    schema,
    defaultValues: { category: '', details: '' },
    onSubmit: async ({ category, details }) => {
      await sendReport(details ? category + separator + details : category);
      onClose();
      showToast('Report sent to the captains');
    },
  });

  return (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {disclosure} If you report a captain, that captain won’t see your name.
      </Text>
      <FormField form={form} name="category">
        {({ value, onChange, error }) => (
          <Field label="Reason" error={error}>
            <ChipGroup label="Reason" options={categoryOptions} value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <FormField form={form} name="details">
        {(field) => <TextField {...field} label="Details (optional)" returnKeyType="done" />}
      </FormField>
      <SubmitButton form={form} label="Send report" />
    </>
  );
}

export function ReportSheet({ title, visible, ...formProps }: ReportSheetProps): ReactNode {
  return (
    <BottomSheet visible={visible} title={title} onClose={formProps.onClose}>
      <ReportForm {...formProps} />
    </BottomSheet>
  );
}
