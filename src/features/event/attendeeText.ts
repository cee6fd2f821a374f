import type { Attendee, RsvpStatus } from '@/api';
import { joinDetails } from '@/utils/labels';
import { formatWaitlistPosition } from '@/widgets/queueStatus';

export const answeredByCaptainText = 'Answered by the captain';

/** Empty for a regular who answered for themselves. */
export function describeAttendee({ isSub, isGuest, isAnsweredByCaptain }: Attendee): string {
  return joinDetails(
    isSub && 'Sub',
    isGuest && 'Guest',
    isAnsweredByCaptain && answeredByCaptainText,
  );
}

export function describePosition(rsvp: RsvpStatus): string | null {
  if (rsvp.courtNumber !== null) return `Court ${rsvp.courtNumber}`;
  if (rsvp.waitlistPosition !== null) return formatWaitlistPosition(rsvp.waitlistPosition);
  return rsvp.isStandby ? 'On standby' : null;
}
