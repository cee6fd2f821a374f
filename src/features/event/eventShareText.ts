import type { EventDetail, PublishedCourt } from '@/api';
import type { EventPhase } from '@/utils/eventPhase';
import { formatEventDateTime } from '@/utils/eventTimes';
import { formatEventTitle } from '@/utils/labels';
import { getCourtSides, sideSizes } from '@/utils/matchSides';
import { formatCount } from '@/utils/numbers';

import { type AttendanceStatus, countOpenSpots, getAttendanceStatus } from './attendance';

function formatCourt(court: PublishedCourt, sideSize: number): string {
  const { sideA, sideB } = getCourtSides(court);
  const sides = [sideA, sideB].map((players) =>
    Array.from({ length: sideSize }, (_, index) => players[index]?.displayName ?? 'Open spot'),
  );
  return `Court ${court.courtNumber}\n${sides.map((names) => names.join(' & ')).join('\nv ')}`;
}

function formatAttendees(event: EventDetail, status: AttendanceStatus, label: string): string {
  const names = event.attendees
    .filter(({ rsvp }) => getAttendanceStatus(rsvp) === status)
    .map(({ displayName }) => displayName);
  return names.length > 0 ? `${label}: ${names.join(', ')}` : '';
}

function listParagraphs(event: EventDetail, phase: EventPhase): string[] {
  if (phase === 'cancelled') {
    return [event.cancelReason ? `Cancelled: ${event.cancelReason}` : 'Cancelled'];
  }
  const waitlist = phase === 'upcoming' ? formatAttendees(event, 'waitlist', 'Waitlist') : '';
  if (event.courts.length > 0) {
    const sideSize = sideSizes[event.playType];
    return [...event.courts.map((court) => formatCourt(court, sideSize)), waitlist];
  }
  const openSpotCount = phase === 'upcoming' ? countOpenSpots(event) : 0;
  const openSpots = openSpotCount > 0 ? `${formatCount(openSpotCount, 'spot')} left` : '';
  return [formatAttendees(event, 'in', 'In'), waitlist, openSpots];
}

/** The courts, or who is In until they are published. Lines are short enough for a chat bubble. */
export function formatEventShareText(event: EventDetail, phase: EventPhase): string {
  const heading = [
    `🎾 ${formatEventTitle(event)}`,
    `${formatEventDateTime(event.startsAt)} · ${event.venue.name}`,
  ].join('\n');
  return [heading, ...listParagraphs(event, phase)].filter(Boolean).join('\n\n');
}
