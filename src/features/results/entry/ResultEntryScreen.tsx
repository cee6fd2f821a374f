import type { ReactNode } from 'react';

import { type EventHeader, type PublishedCourt, useGetEventQuery } from '@/api';
import { Banner, Card, CardSkeleton, EmptyState, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { AppHeader } from '@/widgets/AppHeader';
import { CourtResult } from '@/widgets/CourtResult';
import { QueryScreen } from '@/widgets/QueryScreen';
import { getScoreAction, isCourtFull } from '@/widgets/scoreAccess';

import { EventHeading } from '../EventHeading';
import { ScoreForm } from './ScoreForm';

interface ReadOnlyScoreProps {
  event: EventHeader;
  court: PublishedCourt | undefined;
}

function describeRestriction({ event, court }: ReadOnlyScoreProps): string {
  if (event.state === 'cancelled') return 'This event was cancelled.';
  if (!court) return 'This court is no longer part of the event.';
  if (!isCourtFull(event, court)) return 'This court is short of players, so it has no score.';
  return 'Only this court’s players or a captain can enter its score.';
}

function ReadOnlyScore(props: ReadOnlyScoreProps): ReactNode {
  const { event, court } = props;
  if (!court?.result || court.result.state === 'rejected') {
    const message = describeRestriction(props);
    return <EmptyState icon="lock-closed-outline" title="No score to enter" message={message} />;
  }
  return (
    <>
      <EventHeading title={`Court ${court.courtNumber}`} event={event} />
      <Card>
        <CourtResult event={event} court={court} />
      </Card>
      <Banner message="This court already has a score. If it’s wrong, ask a captain to correct it." />
    </>
  );
}

export function ResultEntryScreen(): ReactNode {
  const group = useGroup();
  const assignmentId = useIdParam('assignmentId');
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  const header = <AppHeader title="Score" />;
  return (
    <QueryScreen query={query} header={header} skeleton={<CardSkeleton bodyHeight={160} />}>
      {(event) => {
        const court = event.courts.find(({ id }) => id === assignmentId);
        const action = court && getScoreAction(event, court, group);
        if (court && action) return <ScoreForm event={event} court={court} action={action} />;
        return (
          <ScrollScreen header={header} onRefresh={query.refetch}>
            <ReadOnlyScore event={event} court={court} />
          </ScrollScreen>
        );
      }}
    </QueryScreen>
  );
}
