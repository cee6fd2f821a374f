import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type HomeResponse, useGetHomeQuery } from '@/api';
import { ListSkeleton, ScrollScreen, SectionHeader, Skeleton } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { radii } from '@/theme';
import { MatchCard } from '@/widgets/MatchCard';
import { NoUpcomingEvents } from '@/widgets/NoUpcomingEvents';
import { PushPermissionBanner } from '@/widgets/PushPermissionBanner';
import { QueryContent } from '@/widgets/QueryContent';
import { TabHeader } from '@/widgets/TabHeader';

import { NextEventCard } from './NextEventCard';
import { SetupChecklist } from './SetupChecklist';
import { StandingSection } from './StandingSection';
import { TaskSection } from './TaskSection';

const skeleton = (
  <>
    <Skeleton height={248} radius={radii.hero} />
    <ListSkeleton rowCount={3} />
  </>
);

function HomeSections({ home }: { home: HomeResponse }): ReactNode {
  const group = useGroup();
  const { nextEvent, tasks, standing, lastMatch, setup } = home;
  const needsSetup = group.myRole === 'captain' && (!setup.hasSeries || !setup.hasPlayers);
  return (
    <>
      {nextEvent && <NextEventCard key={nextEvent.id} event={nextEvent} />}
      {needsSetup && <SetupChecklist setup={setup} />}
      <PushPermissionBanner />
      <TaskSection tasks={tasks} />
      {!nextEvent && !needsSetup && <NoUpcomingEvents />}
      {standing && <StandingSection standing={standing} />}
      {lastMatch && (
        <>
          <SectionHeader
            title="Last match"
            icon="tennisball-outline"
            action={{ label: 'See all', onPress: () => router.navigate(`/groups/${group.id}/me`) }}
          />
          <MatchCard match={lastMatch} />
        </>
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const query = useGetHomeQuery({ groupId: useGroup().id });
  return (
    <ScrollScreen header={<TabHeader />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={skeleton}>
        {(home) => <HomeSections home={home} />}
      </QueryContent>
    </ScrollScreen>
  );
}
