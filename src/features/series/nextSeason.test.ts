import { buildSeries } from '@dev/testing/builders/series';

import { buildNextSeasonValues, suggestNextName } from './nextSeason';

test.each([
  ['Winter Ladder', 'Winter Ladder 2'],
  ['Season 9', 'Season 10'],
  ['2026 Ladder', '2027 Ladder'],
  ['Ladder 2027', 'Ladder 2027 2'],
  ['L'.repeat(60), 'L'.repeat(60)],
])('suggests a name after %s', (name, expectedName) => {
  expect(suggestNextName(name, 2027)).toBe(expectedName);
});

test('starts on the same weekday, late enough for the invitation', () => {
  const previous = buildSeries({ firstDate: '2026-12-15', inviteHoursBefore: 120 });

  expect(buildNextSeasonValues(previous, new Date(2027, 2, 1)).firstDate).toBe('2027-03-09');
});
