import type { ReactNode } from 'react';

import { useRemoveMemberMutation } from '@/api';
import { useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch } from '@/store/hooks';
import { membershipEnded } from '@/store/session';
import { resetHistory } from '@/utils/navigation';

import { ConfirmRequestSheet } from './ConfirmRequestSheet';

interface LeaveGroupSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function LeaveGroupSheet(props: LeaveGroupSheetProps): ReactNode {
  const group = useGroup();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [removeMember] = useRemoveMemberMutation();

  async function leaveGroup(): Promise<void> {
    await removeMember({ memberId: group.myMemberId }).unwrap();
    resetHistory('/groups');
    dispatch(membershipEnded(group.id));
    showToast(`You’ve left ${group.name}`);
  }

  return (
    <ConfirmRequestSheet
      {...props}
      title={`Leave ${group.name}?`}
      message="You’ll give up your spots in upcoming events. Your results stay, and you can come back with the invite code."
      confirmLabel="Leave"
      destructive
      onConfirm={leaveGroup}
    />
  );
}
