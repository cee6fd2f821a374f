import type { ReactNode } from 'react';
import { z } from 'zod';

import { type RosterMember, useInviteGuestMutation } from '@/api';
import { Text, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { emailSchema } from '@/utils/validation';
import { EmailField } from '@/widgets/EmailField';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({ email: emailSchema });

interface InviteGuestFormProps {
  guest: RosterMember;
  onSent: () => void;
}

export function InviteGuestForm({ guest, onSent }: InviteGuestFormProps): ReactNode {
  const showToast = useToast();
  const [inviteGuest] = useInviteGuestMutation();
  const form = useApiForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: async (inviteGuestRequest) => {
      await inviteGuest({ memberId: guest.id, inviteGuestRequest }).unwrap();
      showToast('Invitation sent');
      onSent();
    },
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        After accepting, {guest.displayName} can answer by email or in the app, and keeps every
        result so far.
      </Text>
      <FormField form={form} name="email">
        {(field) => (
          <EmailField
            {...field}
            autoComplete="off"
            autoFocus
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Send invitation" />
    </>
  );
}
