import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints, useRejectResultMutation } from '@/api';
import { TextField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { createTextSchema } from '@/utils/validation';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({
  reason: createTextSchema(
    constraints.RejectResultRequest.reason,
    'Tell the players what’s wrong.',
  ),
});

interface RejectFormProps {
  resultId: number;
  onRejected: () => void;
}

export function RejectForm({ resultId, onRejected }: RejectFormProps): ReactNode {
  const showToast = useToast();
  const [rejectResult] = useRejectResultMutation();
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit(rejectResultRequest) {
      await rejectResult({ resultId, rejectResultRequest }).unwrap();
      showToast('Score rejected', { tone: 'info' });
      onRejected();
    },
  });
  return (
    <>
      <FormField form={form} name="reason">
        {(field) => (
          <TextField
            {...field}
            label="Reason"
            placeholder="e.g. The second set was 6–2"
            helperText="The players see your reason and can enter the score again."
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Reject score" variant="danger" />
    </>
  );
}
