import type { ReactNode } from 'react';

import type { RosterMember } from '@/api';
import { useGroup } from '@/hooks/useGroup';
import { playSuccessHaptic } from '@/utils/haptics';
import { openGroup } from '@/utils/navigation';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

import { useMemberUpdate } from './useMemberUpdate';

const captainTasks = 'schedule events, assign courts, approve results and manage the roster';

function describeRoleChange(
  { displayName, role }: RosterMember,
  isSelf: boolean,
): { title: string; message: string; confirmLabel: string } {
  if (isSelf) {
    return {
      title: 'Step down as captain?',
      message: 'You’ll stay in the group as a player. Only another captain can undo this.',
      confirmLabel: 'Step down',
    };
  }
  if (role === 'captain') {
    return {
      title: `Remove ${displayName} as captain?`,
      message: `They’ll stay in the group, but no longer ${captainTasks}.`,
      confirmLabel: 'Make them a player',
    };
  }
  return {
    title: `Make ${displayName} a captain?`,
    message: `Like you, they’ll be able to ${captainTasks}.`,
    confirmLabel: 'Promote to captain',
  };
}

interface ChangeRoleSheetProps {
  member: RosterMember;
  visible: boolean;
  onClose: () => void;
}

export function ChangeRoleSheet({ member, ...sheetProps }: ChangeRoleSheetProps): ReactNode {
  const group = useGroup();
  const saveMember = useMemberUpdate();
  const isSelf = member.id === group.myMemberId;

  async function changeRole(): Promise<void> {
    await saveMember(member.id, { role: member.role === 'captain' ? 'player' : 'captain' });
    playSuccessHaptic();
    // The history may hold screens that only captains can load.
    if (isSelf) openGroup(group.id);
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      {...describeRoleChange(member, isSelf)}
      onConfirm={changeRole}
    />
  );
}
