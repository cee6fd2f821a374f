import type { ReactNode } from 'react';

import { api, type RosterMember, useRemoveMemberMutation } from '@/api';
import { useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch } from '@/store/hooks';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

const removalMessages: Record<RosterMember['kind'], string> = {
  account:
    'They lose access straight away, and their spots in upcoming events open up. Their results stay. To come back, they’ll need a new invitation.',
  email:
    'Their emails stop straight away, and their spots in upcoming events open up. Their results stay. To come back, they’ll need a new invitation.',
  guest: 'Their spots in upcoming events open up. Their results stay.',
};

interface RemoveMemberSheetProps {
  member: RosterMember;
  visible: boolean;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, ...sheetProps }: RemoveMemberSheetProps): ReactNode {
  const groupId = useGroup().id;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [removeMember] = useRemoveMemberMutation();

  async function removeFromGroup(): Promise<void> {
    await removeMember({ memberId: member.id }).unwrap();
    dispatch(
      api.util.updateQueryData('listMembers', { groupId }, (roster) => {
        roster.items = roster.items.filter(({ id }) => id !== member.id);
      }),
    );
    showToast(`${member.displayName} was removed`);
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={`Remove ${member.displayName}?`}
      message={removalMessages[member.kind]}
      confirmLabel="Remove"
      destructive
      onConfirm={removeFromGroup}
    />
  );
}
