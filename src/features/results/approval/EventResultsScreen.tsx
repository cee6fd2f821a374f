import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { type EventDetail, type PublishedCourt, useGetEventQuery } from '@/api';
import { CardSkeleton, EmptyState, ProgressBar, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useAppSelector } from '@/store/hooks';
import { selectVisibleResult } from '@/store/outbox/results';
import type { RootState } from '@/store/types';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';
import { isCourtFull } from '@/widgets/scoreAccess';

import { EventHeading } from '../EventHeading';
import { ApproveAllButton } from './ApproveAllButton';
import { CourtResultCard } from './CourtResultCard';

function selectPendingResultIds(state: RootState, courts: PublishedCourt[] = []): number[] {
  return courts.flatMap((court) => {
    const result = selectVisibleResult(state, court);
    return result?.state === 'pending' ? [result.id] : [];
  });
}

function EventResults({ event }: { event: EventDetail }): ReactNode {
  const group = useGroup();
  const fullCourts = event.courts.filter((court) => isCourtFull(event, court));
  const approvedCount = fullCourts.filter(({ result }) => result?.state === 'approved').length;

  if (event.state === 'cancelled') {
    return (
      <EmptyState
        icon="close-circle-outline"
        title="No results"
        message="This event was cancelled."
      />
    );
  }
  if (fullCourts.length === 0) {
    const assignAction = {
      label: 'Assign courts',
      onPress: () => router.push(`/groups/${group.id}/events/${event.id}/courts`),
    };
    return (
      <EmptyState
        icon="grid-outline"
        title="No full courts yet"
        message="Scores can be entered once a full court is published."
        action={group.myRole === 'captain' ? assignAction : undefined}
      />
    );
  }
  return (
    <>
      <EventHeading title={`${approvedCount} of ${fullCourts.length} approved`} event={event} />
      <ProgressBar label="Approved results" value={approvedCount} max={fullCourts.length} />
      {event.courts.map((court) => (
        <CourtResultCard key={court.id} event={event} court={court} />
      ))}
    </>
  );
}

export function EventResultsScreen(): ReactNode {
  const { myRole } = useGroup();
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  const resultIds = useAppSelector(
    (state) => selectPendingResultIds(state, query.currentData?.courts),
    shallowEqual,
  );
  const canApproveAll = myRole === 'captain' && resultIds.length > 1;
  return (
    <ScrollScreen
      header={<AppHeader title="Results" />}
      footer={canApproveAll && <ApproveAllButton resultIds={resultIds} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardSkeleton bodyHeight={120} />}>
        {(event) => <EventResults event={event} />}
      </QueryContent>
    </ScrollScreen>
  );
}
