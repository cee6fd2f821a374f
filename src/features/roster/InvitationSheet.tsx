import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  getErrorMessage,
  type SentInvitation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} from '@/api';
import { Banner, BottomSheet, Button, Text, useToast } from '@/components';
import { formatDate } from '@/utils/dates';
import { playErrorHaptic } from '@/utils/haptics';
import { EmailAddress } from '@/widgets/EmailAddress';

interface InvitationActionsProps {
  invitation: SentInvitation;
  onDone: () => void;
}

function InvitationActions({ invitation, onDone }: InvitationActionsProps): ReactNode {
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [resendInvitation, resendRequest] = useResendInvitationMutation();
  const [revokeInvitation, revokeRequest] = useRevokeInvitationMutation();
  const args = { invitationId: invitation.id };

  function reportOutcome({ error }: { error?: unknown }, successMessage: string): void {
    if (error) {
      playErrorHaptic();
      setErrorMessage(getErrorMessage(error));
      return;
    }
    showToast(successMessage);
    onDone();
  }

  return (
    <>
      <View>
        <EmailAddress email={invitation.email} weight="semibold" />
        <Text color="onSurfaceVariant">
          Invited on {formatDate(invitation.sentAt)}, and hasn’t joined yet.
        </Text>
      </View>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button
        label="Resend invitation"
        variant="tonal"
        loading={resendRequest.isLoading}
        onPress={async () => reportOutcome(await resendInvitation(args), 'Invitation sent again')}
      />
      <Button
        label="Withdraw invitation"
        variant="dangerTonal"
        loading={revokeRequest.isLoading}
        onPress={async () => reportOutcome(await revokeInvitation(args), 'Invitation withdrawn')}
      />
    </>
  );
}

interface InvitationSheetProps {
  /** The sheet is closed while this is undefined. */
  invitation: SentInvitation | undefined;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactNode {
  return (
    <BottomSheet visible={invitation !== undefined} title="Pending invitation" onClose={onClose}>
      {invitation && <InvitationActions invitation={invitation} onDone={onClose} />}
    </BottomSheet>
  );
}
