import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useListMembersQuery } from '@/api';
import { IconButton, ListSkeleton, Screen, Skeleton } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { radii } from '@/theme';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { InvitationSheet } from './InvitationSheet';
import { MemberSheets } from './MemberSheets';
import { RosterList } from './RosterList';

const skeleton = (
  <>
    <Skeleton height={50} radius={radii.card} />
    <Skeleton width="75%" height={36} radius={radii.pill} />
    <Skeleton width="25%" height={20} />
    <ListSkeleton rowCount={8} />
  </>
);

export function RosterScreen(): ReactNode {
  const group = useGroup();
  const query = useListMembersQuery({ groupId: group.id });
  const [memberId, setMemberId] = useState<number | null>(null);
  const [invitationId, setInvitationId] = useState<number | null>(null);
  const inviteButton = (
    <IconButton
      icon="person-add-outline"
      label="Add players"
      onPress={() => router.push(`/groups/${group.id}/invite`)}
    />
  );
  const header = <AppHeader title="Roster" right={group.myRole === 'captain' && inviteButton} />;

  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(roster) => (
        <Screen header={header}>
          <RosterList
            roster={roster}
            onRefresh={query.refetch}
            onSelectMember={setMemberId}
            onSelectInvitation={setInvitationId}
          />
          <MemberSheets roster={roster} memberId={memberId} onClose={() => setMemberId(null)} />
          <InvitationSheet
            invitation={roster.invitations.find(({ id }) => id === invitationId)}
            onClose={() => setInvitationId(null)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
