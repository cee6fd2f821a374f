import type { ReactNode } from 'react';

import type { EventDetail } from '@/api';
import { Pill } from '@/components';
import { type EventPhase, isEventPublished } from '@/utils/eventPhase';
import { formatCount } from '@/utils/numbers';

import { countOpenSpots } from './attendance';

interface EventStatePillProps {
  event: EventDetail;
  phase: EventPhase;
}

export function EventStatePill({ event, phase }: EventStatePillProps): ReactNode {
  const isPublished = isEventPublished(event);
  if (phase === 'cancelled') return <Pill label="Cancelled" />;
  if (event.state === 'played') return <Pill label="Played" tone="success" />;
  if (phase === 'inProgress') return <Pill label="On now" tone="success" />;
  if (phase === 'ended') {
    return isPublished ? <Pill label="Results due" tone="warning" /> : <Pill label="Not played" />;
  }
  if (isPublished) return <Pill label="Courts ready" tone="success" />;
  const openSpotCount = countOpenSpots(event);
  return <Pill label={openSpotCount > 0 ? `${formatCount(openSpotCount, 'spot')} left` : 'Full'} />;
}
