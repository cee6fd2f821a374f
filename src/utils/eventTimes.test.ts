import {
  formatEventDateTime,
  formatEventMonth,
  formatEventRelativeDay,
  formatEventTime,
  getEventDayParts,
} from './eventTimes';

// jest.config.js sets the device's zone to Europe/Madrid.
const now = new Date('2027-01-09T23:30:00+01:00');

test('formatEventDateTime omits the zone when the offsets match', () => {
  expect(formatEventDateTime('2027-01-12T19:00:00+01:00')).toBe('Tue 12 Jan, 19:00');
});

test('formatEventTime compares offsets at the event, across a daylight saving change', () => {
  expect(formatEventTime('2027-07-06T19:00:00+02:00')).toBe('19:00');
});

test.each([
  ['Z', '19:00 GMT'],
  ['-05:00', '19:00 GMT-5'],
  ['+05:30', '19:00 GMT+5:30'],
])('formatEventTime labels the foreign offset %s', (offset, expected) => {
  expect(formatEventTime(`2027-01-12T19:00:00${offset}`)).toBe(expected);
});

test('getEventDayParts uses the venue date when the device date differs', () => {
  expect(getEventDayParts('2027-01-12T21:00:00-08:00')).toEqual({ weekday: 'TUE', day: '12' });
});

test.each([
  ['2027-02-02T19:00:00+01:00', 'February'],
  ['2028-01-04T19:00:00+01:00', 'January 2028'],
])('formatEventMonth(%s) is %s', (startsAt, expected) => {
  expect(formatEventMonth(startsAt, now)).toBe(expected);
});

test.each([
  ['2027-01-09T19:00:00+01:00', 'today'],
  ['2027-01-10T08:00:00+01:00', 'tomorrow'],
  ['2027-01-10T19:00:00+09:00', 'today'],
  ['2027-01-12T19:00:00+01:00', 'in 3 days'],
  ['2027-01-30T19:00:00+01:00', 'in 3 weeks'],
  ['2027-01-05T19:00:00+01:00', '4 days ago'],
])('formatEventRelativeDay(%s) is %s', (startsAt, expected) => {
  expect(formatEventRelativeDay(startsAt, now)).toBe(expected);
});
