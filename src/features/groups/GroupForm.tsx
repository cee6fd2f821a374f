import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { constraints } from '@/api';
import { Card, FormScreen, SelectField, TextField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { sportLabels } from '@/utils/labels';
import { createTextSchema } from '@/utils/validation';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { GroupHeading } from './GroupHeading';

const schema = z.object({
  name: createTextSchema(constraints.GroupRequest.name, 'Give your group a name.'),
  sport: z.enum(['tennis', 'padel'], 'Choose a sport.'),
  description: createTextSchema(constraints.GroupRequest.description),
});

const sportOptions = schema.shape.sport.options.map((value) => ({
  value,
  label: sportLabels[value],
}));

const emptyValues = { name: '', sport: undefined, description: '' };

export type GroupValues = z.infer<typeof schema>;

interface GroupFormProps {
  title: string;
  submitLabel: string;
  /** The stored values of the group that is being edited. */
  serverValues?: GroupValues;
  onSubmit: (values: GroupValues) => Promise<void>;
}

export function GroupForm({
  title,
  submitLabel,
  serverValues,
  onSubmit,
}: GroupFormProps): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: serverValues ?? emptyValues,
    serverValues,
    onSubmit,
  });
  const [name, sport] = useWatch({ control: form.control, name: ['name', 'sport'] });

  return (
    <FormScreen
      header={<AppHeader title={title} />}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <Card>
        <GroupHeading
          name={name.trim() || 'Your group'}
          sport={sport ?? 'tennis'}
          subtitle="How players see it"
        />
      </Card>
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label="Group name"
            placeholder="e.g. Tuesday Night Doubles"
            autoCapitalize="words"
            autoFocus={!serverValues}
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField form={form} name="sport">
        {(field) => (
          <SelectField
            {...field}
            label="Sport"
            placeholder="Tennis or padel"
            options={sportOptions}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {(field) => (
          <TextField
            {...field}
            label="Description (optional)"
            placeholder="Level, house rules, who brings the balls"
            multiline
          />
        )}
      </FormField>
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
