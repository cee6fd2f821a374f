import type { ReactNode } from 'react';

import type { EventHeader, NextEvent, PublishedCourt } from '@/api';
import { Card, SectionHeader, Text } from '@/components';
import { useAppSelector } from '@/store/hooks';
import { selectResultItem } from '@/store/outbox/results';
import { getEventPhase } from '@/utils/eventPhase';
import { CourtResult } from '@/widgets/CourtResult';
import { isCourtFull } from '@/widgets/scoreAccess';

/** Returns the user's full court once `event` has started. The device's clock also works offline. */
export function findCurrentCourt(
  event: NextEvent | null,
  currentTime: number,
): PublishedCourt | null {
  if (!event?.myCourt || getEventPhase(event, currentTime) === 'upcoming') return null;
  return isCourtFull(event, event.myCourt) ? event.myCourt : null;
}

interface CurrentMatchSectionProps {
  event: EventHeader;
  court: PublishedCourt;
}

export function CurrentMatchSection({ event, court }: CurrentMatchSectionProps): ReactNode {
  const unsentItem = useAppSelector((state) => selectResultItem(state, court.id));
  return (
    <>
      <SectionHeader title="Your match" icon="trophy-outline" />
      <Card highlighted>
        {!court.result && !unsentItem && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            How did it go? Only one of you needs to enter the score.
          </Text>
        )}
        <CourtResult event={event} court={court} />
      </Card>
    </>
  );
}
