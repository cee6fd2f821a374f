import type { ReactNode } from 'react';

import { getErrorMessage, type MemberSummary, useBlockMemberMutation } from '@/api';
import { ConfirmSheet, useToast } from '@/components';

interface BlockSheetProps {
  member: MemberSummary;
  visible: boolean;
  onClose: () => void;
}

export function BlockSheet({ member, visible, onClose }: BlockSheetProps): ReactNode {
  const showToast = useToast();
  const [blockMember, { isLoading, error, reset }] = useBlockMemberMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function confirmBlock(): Promise<void> {
    const result = await blockMember({ memberId: member.id });
    if (result.error) return;
    closeSheet();
    showToast(`${member.displayName} is blocked`);
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={`Block ${member.displayName}?`}
      message="You won’t see their messages, and neither of you can message the other directly. They won’t be told, and you may still share a court. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      loading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmBlock}
      onClose={closeSheet}
    />
  );
}
