/** Formats dates in the device's time zone. Event times use `eventTimes.ts` instead. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { uses24HourClock, usesMonthFirstDates } from './deviceLocale';

/** A `Date`, an ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = Date | string | number;

/** "19:00" or "7:00 PM", with a no-break space. */
export function formatTime(instant: Instant): string {
  return format(instant, uses24HourClock() ? 'HH:mm' : 'h:mm\u00a0a');
}

/** "12 Jan" or "Jan 12". */
export function formatShortDate(instant: Instant): string {
  return format(instant, usesMonthFirstDates() ? 'MMM d' : 'd MMM');
}

/** "Tue 12 Jan" or "Tue, Jan 12". */
export function formatDate(instant: Instant): string {
  return format(instant, usesMonthFirstDates() ? 'EEE, MMM d' : 'EEE d MMM');
}

/** "Tue 12 Jan 2027" or "Tue, Jan 12, 2027". */
export function formatDateWithYear(instant: Instant): string {
  return format(instant, usesMonthFirstDates() ? 'EEE, MMM d, yyyy' : 'EEE d MMM yyyy');
}

/** "Today", "Yesterday" or the date, with its year when that is not the year of `now`. */
export function formatDayHeading(instant: Instant, now = new Date()): string {
  const elapsedDays = differenceInCalendarDays(now, instant);
  if (elapsedDays === 0) return 'Today';
  if (elapsedDays === 1) return 'Yesterday';
  return isSameYear(instant, now) ? formatDate(instant) : formatDateWithYear(instant);
}

/** For list rows: "19:00" today, then "Yesterday", "Tue" within a week, and "12 Jan". */
export function formatTimestamp(instant: Instant, now = new Date()): string {
  const elapsedDays = differenceInCalendarDays(now, instant);
  if (elapsedDays === 0) return formatTime(instant);
  if (elapsedDays === 1) return 'Yesterday';
  return elapsedDays > 1 && elapsedDays < 7 ? format(instant, 'EEE') : formatShortDate(instant);
}
