import { formatDateRange, formatSendTime, listStartTimes, moveToWeekday } from './seriesDates';

const recurrence = { firstDate: '2027-01-12', startTime: '19:00', weeks: 10 };
const wednesday = new Date(2027, 0, 6, 12);

test.each([
  { date: '2027-01-12', weekday: 4, expected: '2027-01-14' },
  { date: '2027-01-12', weekday: 1, expected: '2027-01-11' },
  { date: '2027-01-12', weekday: 0, expected: '2027-01-17' },
  { date: '2026-12-15', weekday: 1, expected: '2026-12-14' },
])('moves $date to weekday $weekday of the same week', ({ date, weekday, expected }) => {
  expect(moveToWeekday(date, weekday, wednesday)).toBe(expected);
});

test('moves a future date to the next week when the weekday has passed', () => {
  expect(moveToWeekday('2027-01-08', 1, wednesday)).toBe('2027-01-11');
});

test('keeps the start time across a clock change', () => {
  expect(listStartTimes({ firstDate: '2027-03-23', startTime: '19:00', weeks: 2 })).toEqual([
    new Date('2027-03-23T19:00+01:00'),
    new Date('2027-03-30T19:00+02:00'),
  ]);
});

test.each([
  { weeks: 1, expected: '1 week, 12 Jan 2027' },
  { weeks: 10, expected: '10 weeks, 12 Jan to 16 Mar 2027' },
])('formats the range of $weeks weeks', ({ weeks, expected }) => {
  expect(formatDateRange({ ...recurrence, weeks })).toBe(expected);
});

test('formats when a message is sent', () => {
  expect(formatSendTime(recurrence, 122)).toBe('Thursdays, 17:00');
});
