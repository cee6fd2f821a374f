export type EventPhase = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';

interface TimedEvent {
  startsAt: string;
  endsAt: string;
  state: string;
}

/** RSVPs are open only in the `upcoming` phase. `currentTime` is milliseconds since the epoch. */
export function getEventPhase(event: TimedEvent, currentTime: number): EventPhase {
  if (event.state === 'cancelled') return 'cancelled';
  if (currentTime < Date.parse(event.startsAt)) return 'upcoming';
  return currentTime < Date.parse(event.endsAt) ? 'inProgress' : 'ended';
}

export function isEventPublished({ state }: TimedEvent): boolean {
  return state === 'assigned' || state === 'played';
}
