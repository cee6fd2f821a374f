import { getCalendars, getLocales } from 'expo-localization';

import { formatDate, formatDayHeading, formatTime, formatTimestamp } from './dates';

// jest.config.js sets the device's zone to Europe/Madrid.
const now = new Date('2027-01-12T12:00:00+01:00');

test('formatTime follows a 12-hour device clock', () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: false }]);
  expect(formatTime('2027-01-12T18:00:00Z')).toBe('7:00\u00a0PM');
});

test('formatDate puts the month first in a month-first region', () => {
  getLocales.mockReturnValueOnce([{ regionCode: 'US' }]);
  expect(formatDate(now)).toBe('Tue, Jan 12');
});

test.each([
  ['2027-01-11T23:30:00Z', 'Today'],
  ['2027-01-11T22:30:00Z', 'Yesterday'],
  ['2027-01-05T10:00:00Z', 'Tue 5 Jan'],
  ['2026-12-29T10:00:00Z', 'Tue 29 Dec 2026'],
])('formatDayHeading(%s) is %s', (instant, expected) => {
  expect(formatDayHeading(instant, now)).toBe(expected);
});

test.each([
  ['2027-01-12T08:12:00Z', '09:12'],
  ['2027-01-11T10:00:00Z', 'Yesterday'],
  ['2027-01-06T10:00:00Z', 'Wed'],
  ['2027-01-05T10:00:00Z', '5 Jan'],
])('formatTimestamp(%s) is %s', (instant, expected) => {
  expect(formatTimestamp(instant, now)).toBe(expected);
});
