/**
 * Formats event times as the clock at the venue shows them. `startsAt` is an ISO 8601 timestamp
 * with the series' UTC offset, such as `2027-01-12T19:00:00+01:00`.
 */
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatShortDate, formatTime } from './dates';
import { formatCount } from './numbers';

const offsetPattern = /(?:Z|([+-])(\d\d):(\d\d))$/;

/** Returns a date whose device-local fields equal the fields written in `timestamp`. */
function parseWallClock(timestamp: string): Date {
  return parseISO(timestamp.replace(offsetPattern, ''));
}

function parseOffsetMinutes(timestamp: string): number {
  const [, sign, hours = '0', minutes = '0'] = offsetPattern.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}

/** "19:00", or "19:00 GMT+1" when the device's offset at that instant differs. */
export function formatEventTime(startsAt: string): string {
  const time = formatTime(parseWallClock(startsAt));
  const offsetMinutes = parseOffsetMinutes(startsAt);
  const deviceOffsetMinutes = -parseISO(startsAt).getTimezoneOffset();
  return offsetMinutes === deviceOffsetMinutes ? time : `${time} ${formatOffset(offsetMinutes)}`;
}

/** "Tue 12 Jan". */
export function formatEventDate(startsAt: string): string {
  return formatDate(parseWallClock(startsAt));
}

/** "12 Jan". */
export function formatEventShortDate(startsAt: string): string {
  return formatShortDate(parseWallClock(startsAt));
}

/** "Tue 12 Jan, 19:00". */
export function formatEventDateTime(startsAt: string): string {
  return `${formatEventDate(startsAt)}, ${formatEventTime(startsAt)}`;
}

/** "Tuesday, 19:00". */
export function formatEventWeekdayTime(startsAt: string): string {
  return `${format(parseWallClock(startsAt), 'EEEE')}, ${formatEventTime(startsAt)}`;
}

/** `{ weekday: "TUE", day: "12" }`. */
export function getEventDayParts(startsAt: string): { weekday: string; day: string } {
  const date = parseWallClock(startsAt);
  return { weekday: format(date, 'EEE').toUpperCase(), day: format(date, 'd') };
}

/** "January", or "January 2028" outside the year of `now`. */
export function formatEventMonth(startsAt: string, now = new Date()): string {
  const date = parseWallClock(startsAt);
  return format(date, isSameYear(date, now) ? 'MMMM' : 'MMMM yyyy');
}

/** "today", "tomorrow", "in 3 days" or "2 weeks ago", by the calendar at the venue. */
export function formatEventRelativeDay(startsAt: string, now = new Date()): string {
  const venueNow = parseWallClock(addMinutes(now, parseOffsetMinutes(startsAt)).toISOString());
  const dayOffset = differenceInCalendarDays(parseWallClock(startsAt), venueNow);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';

  const dayCount = Math.abs(dayOffset);
  const distance =
    dayCount < 14 ? formatCount(dayCount, 'day') : formatCount(Math.round(dayCount / 7), 'week');
  return dayOffset > 0 ? `in ${distance}` : `${distance} ago`;
}
