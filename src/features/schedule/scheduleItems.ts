import type { EventSummary } from '@/api';
import { type EventPhase, getEventPhase } from '@/utils/eventPhase';
import { formatEventMonth } from '@/utils/eventTimes';

export type ScheduleItem =
  | { type: 'month'; title: string }
  | { type: 'event'; event: EventSummary; phase: EventPhase; isNext: boolean };

/** Returns `events` in their order, with a heading before the first event of each month. */
export function buildScheduleItems(events: EventSummary[], currentTime: number): ScheduleItem[] {
  const nextEvent = events.find((event) => getEventPhase(event, currentTime) === 'upcoming');
  const items: ScheduleItem[] = [];
  let previousMonth: string | undefined;
  for (const event of events) {
    const month = formatEventMonth(event.startsAt, new Date(currentTime));
    if (month !== previousMonth) items.push({ type: 'month', title: month });
    previousMonth = month;
    const phase = getEventPhase(event, currentTime);
    items.push({ type: 'event', event, phase, isNext: event === nextEvent });
  }
  return items;
}
