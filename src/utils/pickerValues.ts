import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

export type PickerMode = 'date' | 'time';

const valuePatterns: Record<PickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Parses `YYYY-MM-DD` or `HH:mm` in the device's zone. An empty `value` gives the current time. */
export function parsePickerValue(value: string, mode: PickerMode): Date {
  const now = new Date();
  return value ? parse(value, valuePatterns[mode], now) : now;
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return format(date, valuePatterns[mode]);
}
