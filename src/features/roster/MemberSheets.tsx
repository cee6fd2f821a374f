import { type ReactNode, useState } from 'react';

import type { RosterMember } from '@/api';
import { BottomSheet } from '@/components';
import { LeaveGroupSheet } from '@/widgets/LeaveGroupSheet';

import { ChangeRoleSheet } from './ChangeRoleSheet';
import { type MemberAction, MemberDetails } from './MemberDetails';
import { RankingPointsForm } from './RankingPointsForm';
import { RemoveMemberSheet } from './RemoveMemberSheet';

interface MemberSheetsProps {
  /** The sheets are closed while this is undefined. */
  member: RosterMember | undefined;
  onClose: () => void;
}

/** The details of `member`, which the sheet of an action replaces until that sheet closes. */
export function MemberSheets({ member, onClose }: MemberSheetsProps): ReactNode {
  const [action, setAction] = useState<MemberAction | null>(null);
  // Another captain can remove the member during an action, which must not pass to the next one.
  if (!member && action !== null) setAction(null);

  function endAction(): void {
    setAction(null);
  }

  return (
    <>
      <BottomSheet
        visible={member !== undefined && action === null}
        title={member?.displayName ?? ''}
        onClose={onClose}
      >
        {member && <MemberDetails member={member} onAction={setAction} onClose={onClose} />}
      </BottomSheet>
      {member && (
        <>
          <BottomSheet visible={action === 'editPoints'} title="Ranking points" onClose={endAction}>
            <RankingPointsForm member={member} onSaved={endAction} />
          </BottomSheet>
          <ChangeRoleSheet member={member} visible={action === 'changeRole'} onClose={endAction} />
          <RemoveMemberSheet member={member} visible={action === 'remove'} onClose={endAction} />
          <LeaveGroupSheet visible={action === 'leave'} onClose={endAction} />
        </>
      )}
    </>
  );
}
