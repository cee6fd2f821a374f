import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type GroupOverview, useGetGroupOverviewQuery } from '@/api';
import { ListCard, ListRow, ListSkeleton, Pill, ScrollScreen, SectionLabel } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

import { InviteCodeCard } from './InviteCodeCard';
import { describeRoster, describeSeries, describeVenues } from './overviewText';

function renderWaitingPill(count: number): ReactNode {
  return count > 0 && <Pill label={`${count} waiting`} tone="warning" />;
}

function OverviewSections({ overview }: { overview: GroupOverview }): ReactNode {
  const groupPath = `/groups/${useGroup().id}`;
  return (
    <>
      <SectionLabel>To do</SectionLabel>
      <ListCard>
        <ListRow
          icon="checkmark-done-outline"
          title="Results"
          subtitle={
            overview.pendingResultCount > 0 ? 'Approve or reject scores' : 'Nothing to approve'
          }
          trailing={renderWaitingPill(overview.pendingResultCount)}
          onPress={() => router.push(`${groupPath}/results`)}
        />
        <ListRow
          icon="flag-outline"
          title="Reports"
          subtitle={overview.openReportCount > 0 ? 'Review reported messages' : 'Nothing to review'}
          trailing={renderWaitingPill(overview.openReportCount)}
          onPress={() => router.push(`${groupPath}/reports`)}
        />
      </ListCard>
      <SectionLabel>League</SectionLabel>
      <ListCard>
        <ListRow
          icon="repeat-outline"
          title="Series"
          subtitle={describeSeries(overview)}
          onPress={() => router.push(`${groupPath}/series`)}
        />
        <ListRow
          icon="people-outline"
          title="Roster"
          subtitle={describeRoster(overview)}
          onPress={() => router.push(`${groupPath}/roster`)}
        />
        <ListRow
          icon="location-outline"
          title="Venues"
          subtitle={describeVenues(overview)}
          subtitleLineCount={2}
          onPress={() => router.push(`${groupPath}/venues`)}
        />
        <ListRow
          icon="create-outline"
          title="Group details"
          subtitle="Name, sport and description"
          onPress={() => router.push(`${groupPath}/edit`)}
        />
      </ListCard>
    </>
  );
}

export function ManageGroupScreen(): ReactNode {
  const query = useGetGroupOverviewQuery({ groupId: useGroup().id });
  return (
    <ScrollScreen header={<AppHeader title="Manage group" />} onRefresh={query.refetch}>
      <InviteCodeCard />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {(overview) => <OverviewSections overview={overview} />}
      </QueryContent>
    </ScrollScreen>
  );
}
