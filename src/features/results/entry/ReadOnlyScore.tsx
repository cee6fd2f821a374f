import type { ReactNode } from 'react';

import type { EventHeader, PublishedCourt } from '@/api';
import { Banner, Card, EmptyState } from '@/components';
import { navigateBack } from '@/utils/navigation';
import { CourtResult } from '@/widgets/CourtResult';
import { isCourtFull } from '@/widgets/scoreAccess';

import { EventHeading } from '../EventHeading';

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

/** The score of a `court` that the user cannot edit, or the reason that there is none to enter. */
export function ReadOnlyScore(props: ReadOnlyScoreProps): ReactNode {
  const { event, court } = props;
  if (!court?.result || court.result.state === 'rejected') {
    const message = describeRestriction(props);
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="No score to enter"
        iconTone="neutral"
        message={message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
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
