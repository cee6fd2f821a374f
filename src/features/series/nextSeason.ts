import { addHours } from 'date-fns/addHours';
import type { Day } from 'date-fns';
import { nextDay } from 'date-fns/nextDay';

import { formatPickerValue } from '@/utils/pickerValues';

import { getWeekday } from './seriesDates';
import { seriesBounds, type SeriesValues } from './seriesValues';

/** Updates a year in `name` if it is earlier than `year`, else increments a season number. */
export function suggestNextName(name: string, year: number): string {
  const withYear = name.replace(
    /\b20\d\d\b(?![-–/])/,
    (digits) => `${Math.max(Number(digits), year)}`,
  );
  if (withYear !== name) return withYear;
  const [, stem = name, seasonNumber = '1'] = /^(.*) (\d{1,2})$/.exec(name) ?? [];
  const nextName = `${stem} ${Number(seasonNumber) + 1}`;
  return nextName.length <= seriesBounds.name.maxLength ? nextName : name;
}

/** Returns the settings of `previous`, on the first such weekday that leaves time to invite. */
export function buildNextSeasonValues(previous: SeriesValues, now = new Date()): SeriesValues {
  const earliestStart = addHours(now, previous.inviteHoursBefore);
  const firstDate = nextDay(earliestStart, getWeekday(previous.firstDate) as Day);
  return {
    ...previous,
    name: suggestNextName(previous.name, firstDate.getFullYear()),
    firstDate: formatPickerValue(firstDate, 'date'),
  };
}

/** Whether the order of the players decides their first courts. */
export function isSeedable({
  format,
  assignRule,
}: Pick<SeriesValues, 'format' | 'assignRule'>): boolean {
  return format === 'roundRobin' ? assignRule === 'ranking' : assignRule !== 'manual';
}
