/** Previews the dates of a series. Each `Date` holds the venue's clock time in its local fields. */
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isBefore } from 'date-fns/isBefore';
import { parse } from 'date-fns/parse';
import { setDay } from 'date-fns/setDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

import { formatShortDate, formatTime } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';
import { formatPickerValue, parsePickerValue } from '@/utils/pickerValues';

interface Recurrence {
  firstDate: string;
  startTime: string;
  weeks: number;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return parsePickerValue(date, 'date').getDay();
}

/** Moves `date` to `weekday` of its week, or of the next week if that keeps it out of the past. */
export function moveToWeekday(date: string, weekday: number, now = new Date()): string {
  const today = startOfDay(now);
  const currentDate = parsePickerValue(date, 'date');
  const movedDate = setDay(currentDate, weekday, { weekStartsOn: 1 });
  const entersPast = isBefore(movedDate, today) && !isBefore(currentDate, today);
  return formatPickerValue(entersPast ? addWeeks(movedDate, 1) : movedDate, 'date');
}

function getStartTime({ firstDate, startTime }: Recurrence, weekIndex: number): Date {
  const date = addWeeks(parsePickerValue(firstDate, 'date'), weekIndex);
  return startTime ? parse(startTime, 'HH:mm', date) : date;
}

export function listStartTimes(recurrence: Recurrence): Date[] {
  return Array.from({ length: recurrence.weeks }, (_, index) => getStartTime(recurrence, index));
}

function formatRecurringTime(time: Date): string {
  return `${format(time, 'EEEE')}s, ${formatTime(time)}`;
}

/** "Tuesdays, 19:00". */
export function formatWeeklyTime(recurrence: Recurrence): string {
  return formatRecurringTime(getStartTime(recurrence, 0));
}

/** "10 weeks, 12 Jan to 16 Mar 2027". */
export function formatDateRange(recurrence: Recurrence): string {
  const lastStart = getStartTime(recurrence, recurrence.weeks - 1);
  const lastDate = `${formatShortDate(lastStart)} ${lastStart.getFullYear()}`;
  const firstDate = formatShortDate(getStartTime(recurrence, 0));
  const range = recurrence.weeks === 1 ? lastDate : `${firstDate} to ${lastDate}`;
  return `${formatCount(recurrence.weeks, 'week')}, ${range}`;
}

/** "Thursdays, 19:00" for a message that is due `hoursBefore` each event. */
export function formatSendTime(recurrence: Recurrence, hoursBefore: number): string {
  return formatRecurringTime(subHours(getStartTime(recurrence, 0), hoursBefore));
}
