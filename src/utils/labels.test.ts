import { formatWeekNumber } from './labels';

test.each([
  [3, 3, '3 of 3'],
  [5, 3, '5'],
])('formats week %i of a %i-week series as "%s"', (weekNumber, weekCount, expectedText) => {
  expect(formatWeekNumber(weekNumber, weekCount)).toBe(expectedText);
});
