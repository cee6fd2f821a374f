import { router, useCanGoBack } from 'expo-router';
import type { ReactNode } from 'react';

import { type GroupListItem, useListGroupsQuery } from '@/api';
import {
  Button,
  CourtIllustration,
  EmptyState,
  IconButton,
  ListSkeleton,
  ScrollScreen,
} from '@/components';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

import { GroupCard } from './GroupCard';

const joinAction = { label: 'Join with code', onPress: () => router.push('/groups/join') };
const createAction = { label: 'Create a group', onPress: () => router.push('/groups/new') };

function GroupList({ groups }: { groups: GroupListItem[] }): ReactNode {
  if (groups.length === 0) {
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
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => <GroupList groups={items} />}
      </QueryContent>
    </ScrollScreen>
  );
}
