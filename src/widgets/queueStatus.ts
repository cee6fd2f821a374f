import type { RsvpStatus } from '@/api';
import { formatOrdinal } from '@/utils/numbers';

/** Explains an In that has no spot yet. Returns null for any other RSVP. */
export function describeQueueStatus({ isStandby, waitlistPosition }: RsvpStatus): string | null {
  if (isStandby)
    return 'You’re on standby. Regulars go first, and we’ll tell you if you get a spot.';
  if (waitlistPosition === null) return null;
  return `You’re ${formatOrdinal(waitlistPosition)} on the waitlist. We’ll tell you if you get a spot.`;
}

/** "Waitlist · 1st". */
export function formatWaitlistPosition(position: number): string {
  return `Waitlist · ${formatOrdinal(position)}`;
}
