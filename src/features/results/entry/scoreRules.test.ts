import { parseSets } from '@dev/testing/builders/results';

import scoreCases from '../../../../server/tests/domain/score_cases.json';
import { buildRetirementSets, findScoreError } from './scoreRules';

test.each(scoreCases)(
  'agrees with the server: $description',
  ({ sets, tiebreak, expectedMessage }) => {
    expect(findScoreError(sets, tiebreak)).toBe(expectedMessage);
  },
);

test.each([
  ['6-3 2-1', '6-3 2-6 0-6'],
  ['6-3', '6-3 0-6 0-6'],
  ['6-7 0-1', '6-7 0-6'],
  ['3-6', '3-6'],
  ['3-6 5-5', '3-6 5-7'],
  ['3-6 6-5', '3-6 6-7'],
  ['6-3 3-6', '6-3 3-6 0-6'],
])('side A retiring at %s gives %s', (playedScore, expectedScore) => {
  expect(buildRetirementSets(parseSets(playedScore), 'a')).toEqual(parseSets(expectedScore));
});
