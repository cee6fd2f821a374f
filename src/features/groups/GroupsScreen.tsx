import { router, useCanGoBack } from 'expo-router';
import type { ReactNode } from 'react';

import { type GroupList, useListGroupsQuery } from '@/api';
import {
  Button,
  CardSkeleton,
  CourtIllustration,
  EmptyState,
  IconButton,
  ScrollScreen,
  SectionLabel,
} from '@/components';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

import { GroupCard } from './GroupCard';
import { InvitationCard } from './InvitationCard';

const joinAction = { label: 'Join with code', onPress: () => router.push('/groups/join') };
const createAction = { label: 'Create a group', onPress: () => router.push('/groups/new') };

const skeleton = (
  <>
    <CardSkeleton bodyHeight={44} />
    <CardSkeleton bodyHeight={44} />
  </>
);

function GroupCards({ list }: { list: GroupList }): ReactNode {
  const { items: groups, invitations } = list;
  const hasInvitations = invitations.length > 0;
  if (groups.length === 0 && !hasInvitations) {
    return (
      <EmptyState
        illustration={<CourtIllustration />}
        title="Let’s get you on court"
        message="Join with the code from your captain, or start a group of your own."
        action={joinAction}
        secondaryAction={createAction}
      />
    );
  }
  return (
    <>
      {hasInvitations && <SectionLabel>Invitations</SectionLabel>}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {hasInvitations && groups.length > 0 && <SectionLabel>Groups</SectionLabel>}
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <Button {...joinAction} variant="tonal" />
      <Button {...createAction} variant="text" />
    </>
  );
}

export function GroupsScreen(): ReactNode {
  const query = useListGroupsQuery();
  const canGoBack = useCanGoBack();
  const header = (
    <AppHeader
      title="Your groups"
      left={canGoBack ? undefined : null}
      right={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
  return (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={skeleton}>
        {(list) => <GroupCards list={list} />}
      </QueryContent>
    </ScrollScreen>
  );
}
