import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints, type RosterMember } from '@/api';
import { useApiForm } from '@/hooks/useApiForm';
import { createTextSchema } from '@/utils/validation';
import { DisplayNameField } from '@/widgets/DisplayNameField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { useMemberUpdate } from './useMemberUpdate';

const schema = z.object({
  displayName: createTextSchema(constraints.UpdateMemberRequest.displayName, 'Enter a name.'),
});

interface RenameMemberFormProps {
  member: RosterMember;
  onSaved: () => void;
}

export function RenameMemberForm({ member, onSaved }: RenameMemberFormProps): ReactNode {
  const saveMember = useMemberUpdate();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: member.displayName },
    onSubmit: async (changes) => {
      await saveMember(member.id, changes);
      onSaved();
    },
  });

  return (
    <>
      <FormField form={form} name="displayName">
        {(field) => (
          <DisplayNameField
            {...field}
            helperText="Shown on the courts and in the standings."
            autoComplete="off"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Save name" />
    </>
  );
}
