import type { ComponentProps } from 'react';

import type { EventSummary, RsvpStatus } from '@/api';
import type { Pill } from '@/components';
import { type EventPhase, isEventPublished } from '@/utils/eventPhase';
import { formatWaitlistPosition } from '@/widgets/queueStatus';

type PillProps = ComponentProps<typeof Pill>;

export function getRsvpPill({ answer, isStandby, waitlistPosition }: RsvpStatus): PillProps {
  if (answer === 'none') return { label: 'No answer' };
  if (answer === 'out') return { label: 'Out', tone: 'error', icon: 'close' };
  if (isStandby) return { label: 'On standby', tone: 'warning' };
  if (waitlistPosition === null) return { label: 'In', tone: 'success', icon: 'checkmark' };
  return { label: formatWaitlistPosition(waitlistPosition), tone: 'warning' };
}

/** Returns the outcome of an event that is over, and otherwise the user's RSVP. */
export function getEventPill(event: EventSummary, phase: EventPhase, rsvp: RsvpStatus): PillProps {
  if (phase === 'cancelled') return { label: 'Cancelled' };
  if (phase !== 'ended') return getRsvpPill(rsvp);
  if (!isEventPublished(event)) return { label: 'Not played' };
  if (rsvp.courtNumber !== null) return { label: 'Played', tone: 'success' };
  return rsvp.answer === 'in' ? { label: 'Sat out' } : getRsvpPill(rsvp);
}
