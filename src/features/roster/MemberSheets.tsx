import { type ReactNode, useState } from 'react';

import type { Roster } from '@/api';
import { BottomSheet } from '@/components';
import { LeaveGroupSheet } from '@/widgets/LeaveGroupSheet';

import { ChangeRoleSheet } from './ChangeRoleSheet';
import { InviteGuestForm } from './InviteGuestForm';
import { type MemberAction, MemberDetails } from './MemberDetails';
import { MergeGuestForm } from './MergeGuestForm';
import { RankingPointsForm } from './RankingPointsForm';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RenameMemberForm } from './RenameMemberForm';

interface MemberSheetsProps {
  roster: Roster;
  /** The sheets are closed while this names no member of `roster`. */
  memberId: number | null;
  onClose: () => void;
}

/** The details of a member, which the sheet of an action replaces until that sheet closes. */
export function MemberSheets({ roster, memberId, onClose }: MemberSheetsProps): ReactNode {
  const [action, setAction] = useState<MemberAction | null>(null);
  const member = roster.items.find(({ id }) => id === memberId);
  const invitation = roster.invitations.find(({ guestId }) => guestId === member?.id);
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
        {member && (
          <MemberDetails
            member={member}
            invitation={invitation}
            onAction={setAction}
            onClose={onClose}
          />
        )}
      </BottomSheet>
      {member && (
        <>
          <BottomSheet visible={action === 'editPoints'} title="Ranking points" onClose={endAction}>
            <RankingPointsForm member={member} onSaved={endAction} />
          </BottomSheet>
          <BottomSheet visible={action === 'rename'} title="Rename" onClose={endAction}>
            <RenameMemberForm member={member} onSaved={endAction} />
          </BottomSheet>
          <BottomSheet visible={action === 'invite'} title="Invite by email" onClose={endAction}>
            <InviteGuestForm guest={member} onSent={endAction} />
          </BottomSheet>
          <BottomSheet visible={action === 'merge'} title="Merge with a member" onClose={endAction}>
            <MergeGuestForm guest={member} members={roster.items} onMerged={onClose} />
          </BottomSheet>
          <ChangeRoleSheet member={member} visible={action === 'changeRole'} onClose={endAction} />
          <RemoveMemberSheet member={member} visible={action === 'remove'} onClose={endAction} />
          <LeaveGroupSheet visible={action === 'leave'} onClose={endAction} />
        </>
      )}
    </>
  );
}
