import type { ReactNode } from 'react';

import {
  getErrorMessage,
  type ReceivedInvitation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '@/api';
import { Banner, Button, ButtonRow, Card } from '@/components';
import { spacing } from '@/theme';
import { playSuccessHaptic } from '@/utils/haptics';
import { openGroup } from '@/utils/navigation';

import { GroupHeading } from './GroupHeading';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { id: invitationId, groupName, sport, inviterName } = invitation;
  const [acceptInvitation, acceptRequest] = useAcceptInvitationMutation();
  const [declineInvitation, declineRequest] = useDeclineInvitationMutation();
  const error = acceptRequest.error ?? declineRequest.error;

  async function joinGroup(): Promise<void> {
    const { data: group } = await acceptInvitation({ invitationId });
    if (!group) return;
    playSuccessHaptic();
    openGroup(group.id);
  }

  return (
    <Card highlighted aria-label={`Invitation to ${groupName}`} style={{ gap: spacing.md }}>
      <GroupHeading name={groupName} sport={sport} subtitle={`${inviterName} invited you`} />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <ButtonRow>
        <Button
          label="Accept"
          loading={acceptRequest.isLoading}
          disabled={declineRequest.isLoading}
          onPress={joinGroup}
        />
        <Button
          label="Decline"
          variant="neutral"
          loading={declineRequest.isLoading}
          disabled={acceptRequest.isLoading}
          onPress={() => declineInvitation({ invitationId })}
        />
      </ButtonRow>
    </Card>
  );
}
