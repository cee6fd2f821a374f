import type { ReactNode } from 'react';
import { z } from 'zod';

import { type InviteResponse, useInviteMembersMutation } from '@/api';
import { FormScreen, ListCard, ListRow, Text, TextField, useToast } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useGroup } from '@/hooks/useGroup';
import { useShareInvite } from '@/hooks/useShareInvite';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

import { emailListSchema, splitEmailList } from './emailList';

const schema = z.object({ emails: emailListSchema });

function describeOutcome({ invitedCount, skippedCount }: InviteResponse): string {
  const sentText = `${formatCount(invitedCount, 'invitation')} sent`;
  return skippedCount > 0
    ? `${sentText}, ${skippedCount} already in the group or invited`
    : sentText;
}

export function InviteScreen(): ReactNode {
  const group = useGroup();
  const showToast = useToast();
  const shareInvite = useShareInvite();
  const [inviteMembers] = useInviteMembersMutation();
  const form = useApiForm({ schema, defaultValues: { emails: '' }, onSubmit: sendInvitations });

  async function sendInvitations({ emails }: z.infer<typeof schema>): Promise<void> {
    const inviteRequest = { emails: splitEmailList(emails) };
    showToast(describeOutcome(await inviteMembers({ groupId: group.id, inviteRequest }).unwrap()));
    navigateBack();
  }

  return (
    <FormScreen
      header={<AppHeader title="Invite players" />}
      footer={<SubmitButton form={form} label="Send invitations" />}
    >
      <Text color="onSurfaceVariant">We’ll email each player a link to join {group.name}.</Text>
      <FormField form={form} name="emails">
        {(field) => (
          <TextField
            {...field}
            label="Email addresses"
            placeholder="mia@example.com, leo@example.com"
            helperText="Separate them with commas, spaces or new lines."
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            multiline
          />
        )}
      </FormField>
      <ListCard>
        <ListRow
          icon="share-outline"
          title="Share a link instead"
          subtitle={`Anyone with the code ${group.inviteCode} can join`}
          onPress={shareInvite}
        />
      </ListCard>
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
