import type { ReactNode } from 'react';

import { type MemberSummary, useBlockMemberMutation } from '@/api';
import { useToast } from '@/components';

import { ConfirmRequestSheet } from './ConfirmRequestSheet';

interface BlockSheetProps {
  member: MemberSummary;
  visible: boolean;
  onClose: () => void;
}

export function BlockSheet({ member, visible, onClose }: BlockSheetProps): ReactNode {
  const showToast = useToast();
  const [blockMember] = useBlockMemberMutation();

  async function confirmBlock(): Promise<void> {
    await blockMember({ memberId: member.id }).unwrap();
    showToast(`${member.displayName} is blocked`);
  }

  return (
    <ConfirmRequestSheet
      visible={visible}
      title={`Block ${member.displayName}?`}
      message="You won’t see their messages, and neither of you can message the other directly. They won’t be told, and you may still share a court. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
