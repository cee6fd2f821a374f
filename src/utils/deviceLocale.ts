import { getCalendars, getLocales } from 'expo-localization';

const monthFirstRegions = new Set(['US', 'CA', 'PH', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT', 'MN']);

export function uses24HourClock(): boolean {
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}

export function usesMonthFirstDates(): boolean {
  return monthFirstRegions.has(getLocales()[0].regionCode ?? '');
}

export function getDecimalSeparator(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
