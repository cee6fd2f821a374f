/**
 * Maps events to calendar entries. The link in an entry's notes is the only record of the mapping,
 * so it survives a reinstallation, and an entry that the user deletes leaves nothing behind.
 */
import { addYears } from 'date-fns/addYears';
import { isEqual } from 'date-fns/isEqual';
import { subMonths } from 'date-fns/subMonths';

import type { EventSummary } from '@/api';
import type { CalendarDetails, CalendarEntry, DeviceCalendar } from '@/services/calendar';
import { formatEventTitle } from '@/utils/labels';

const eventLinkPattern = /upcourt:\/\/groups\/(\d+)\/events\/(\d+)/;
/** A postponed event can have its entry in the past. */
const searchedPastMonths = 2;
/** iOS searches at most four years at once. */
const searchedFutureYears = 3;

interface LinkedEntry extends CalendarEntry {
  groupId: number;
  eventId: number;
}

function buildDetails(event: EventSummary): CalendarDetails {
  const title = formatEventTitle(event);
  return {
    title: event.state === 'cancelled' ? `Cancelled: ${title}` : title,
    location: `${event.venue.name}, ${event.venue.addressText}`,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
  };
}

export async function listLinkedEntries(calendar: DeviceCalendar): Promise<LinkedEntry[]> {
  const entries = await calendar.listEntries(
    subMonths(Date.now(), searchedPastMonths),
    addYears(Date.now(), searchedFutureYears),
  );
  return entries.flatMap((entry) => {
    const match = eventLinkPattern.exec(entry.notes);
    return match ? { ...entry, groupId: Number(match[1]), eventId: Number(match[2]) } : [];
  });
}

/** Updates `entry` if it differs from `event`. The user's notes and alerts are kept. */
export async function refreshEntry(
  calendar: DeviceCalendar,
  entry: CalendarEntry,
  event: EventSummary,
): Promise<void> {
  const details = buildDetails(event);
  const isCurrent =
    entry.title === details.title &&
    entry.location === details.location &&
    isEqual(entry.startDate, details.startDate) &&
    isEqual(entry.endDate, details.endDate);
  if (!isCurrent) await calendar.updateEntry(entry.id, details);
}

/** Creates or refreshes the entry of each of `events`, and returns the number of new entries. */
export async function upsertEntries(
  calendar: DeviceCalendar,
  events: EventSummary[],
): Promise<number> {
  const entries = await listLinkedEntries(calendar);
  let createdCount = 0;
  for (const event of events) {
    const entry = entries.find(({ eventId }) => eventId === event.id);
    if (entry) {
      await refreshEntry(calendar, entry, event);
    } else {
      const notes = `Open in Upcourt: upcourt://groups/${event.groupId}/events/${event.id}`;
      await calendar.createEntry({ ...buildDetails(event), notes });
      createdCount += 1;
    }
  }
  return createdCount;
}
