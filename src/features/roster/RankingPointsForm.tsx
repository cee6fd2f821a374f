import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints, type RosterMember } from '@/api';
import { TextField } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { useMemberUpdate } from './useMemberUpdate';

const { minimum, maximum } = constraints.UpdateMemberRequest.rankingPoints;

const schema = z.object({
  rankingPoints: z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) <= maximum,
      `Enter a whole number from ${minimum} to ${maximum}.`,
    ),
});

interface RankingPointsFormProps {
  member: RosterMember;
  onSaved: () => void;
}

export function RankingPointsForm({ member, onSaved }: RankingPointsFormProps): ReactNode {
  const saveMember = useMemberUpdate();
  const form = useApiForm({
    schema,
    defaultValues: { rankingPoints: String(member.rankingPoints) },
    onSubmit: async ({ rankingPoints }) => {
      await saveMember(member.id, { rankingPoints: Number(rankingPoints) });
      onSaved();
    },
  });

  return (
    <>
      <FormField form={form} name="rankingPoints">
        {(field) => (
          <TextField
            {...field}
            label={`Points for ${member.displayName}`}
            helperText="Until a player has a result in a series, more points mean a higher court."
            inputMode="numeric"
            returnKeyType="done"
            autoFocus
            selectTextOnFocus
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Save points" />
    </>
  );
}
