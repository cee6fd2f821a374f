import type { ReactNode } from 'react';

import { type HomeResponse, useGetHomeQuery } from '@/api';
import { ListSkeleton, ScrollScreen, Skeleton } from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { radii } from '@/theme';
import { NoUpcomingEvents } from '@/widgets/NoUpcomingEvents';
import { PushPermissionBanner } from '@/widgets/PushPermissionBanner';
import { QueryContent } from '@/widgets/QueryContent';
import { TabHeader } from '@/widgets/TabHeader';

import { CurrentMatchSection, findCurrentCourt } from './CurrentMatchSection';
import { LastMatchSection } from './LastMatchSection';
import { NextEventCard } from './NextEventCard';
import { SeriesEndedCard } from './SeriesEndedCard';
import { SetupChecklist } from './SetupChecklist';
import { StandingSection } from './StandingSection';
import { TaskSection } from './TaskSection';
import { useScoreEventPrefetch } from './useScoreEventPrefetch';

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
  const showsLastMatch = lastMatch !== null || (nextEvent !== null && !needsSetup);
  const currentCourt = findCurrentCourt(nextEvent, useCurrentTime());
  useScoreEventPrefetch(tasks.scoresToEnter);

  return (
    <>
      {nextEvent && <NextEventCard key={nextEvent.id} event={nextEvent} />}
      {nextEvent && currentCourt && <CurrentMatchSection event={nextEvent} court={currentCourt} />}
      {!nextEvent && lastMatch && <SeriesEndedCard />}
      {needsSetup && <SetupChecklist setup={setup} />}
      <PushPermissionBanner />
      <TaskSection tasks={tasks} nextEvent={nextEvent} currentCourtId={currentCourt?.id} />
      {standing && <StandingSection standing={standing} nextEvent={nextEvent} />}
      {!nextEvent && !lastMatch && !needsSetup && <NoUpcomingEvents />}
      {showsLastMatch && !currentCourt && <LastMatchSection match={lastMatch} />}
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
