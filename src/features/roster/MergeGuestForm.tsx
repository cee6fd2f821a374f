import type { ReactNode } from 'react';
import { z } from 'zod';

import { type RosterMember, useMergeGuestMutation } from '@/api';
import { SelectField, Text, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({ memberId: z.number('Choose a member.') });

interface MergeGuestFormProps {
  guest: RosterMember;
  members: RosterMember[];
  onMerged: () => void;
}

export function MergeGuestForm({ guest, members, onMerged }: MergeGuestFormProps): ReactNode {
  const showToast = useToast();
  const [mergeGuest] = useMergeGuestMutation();
  const form = useApiForm({
    schema,
    defaultValues: {},
    onSubmit: async (mergeGuestRequest) => {
      await mergeGuest({ memberId: guest.id, mergeGuestRequest }).unwrap();
      showToast(`${guest.displayName} was merged`);
      onMerged();
    },
  });
  const options = members
    .filter(({ id }) => id !== guest.id)
    .map(({ id, displayName, email }) => ({
      value: id,
      label: displayName,
      description: email ?? 'Guest',
    }));

  return (
    <>
      <Text color="onSurfaceVariant">
        Is {guest.displayName} on the roster twice? This guest’s answers and results move to the
        member you choose, and the guest is removed. You can’t undo this.
      </Text>
      <FormField form={form} name="memberId">
        {(field) => <SelectField {...field} label="Same person as" options={options} />}
      </FormField>
      <SubmitButton form={form} label="Merge" variant="danger" />
    </>
  );
}
