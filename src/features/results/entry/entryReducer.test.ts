import { parseSets } from '@dev/testing/builders/results';

import { createEntryState, type EntryAction, reduceEntry } from './entryReducer';
import { evaluateEntry } from './evaluateEntry';

const walkoverOfSideA = { type: 'outcomeSelected', outcome: 'walkover', forfeitingSide: 'a' };
const retirementOfSideA = { ...walkoverOfSideA, outcome: 'retired' };

/** A number in `inputs` is a press of that key. */
function applyInputs(inputs: (number | EntryAction)[], state = createEntryState('a', null)) {
  return inputs
    .map((input) => (typeof input === 'number' ? { type: 'valueEntered', value: input } : input))
    .reduce(reduceEntry, state);
}

test('four keys enter two sets', () => {
  expect(evaluateEntry(applyInputs([6, 3, 6, 4])).score.sets).toEqual(parseSets('6-3 6-4'));
});

test('a player of side B types their own games first', () => {
  const state = applyInputs([6, 3, 6, 4], createEntryState('b', null));

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('3-6 4-6'));
});

test('a one-set match ignores the empty second set', () => {
  expect(evaluateEntry(applyInputs([4, 3])).score.sets).toEqual(parseSets('4-3'));
});

test('a set with one side missing is incomplete', () => {
  expect(evaluateEntry(applyInputs([6, 3, 6])).status).toBe('incomplete');
});

test('level sets ask for a deciding set', () => {
  expect(evaluateEntry(applyInputs([6, 4, 3, 6])).message).toBe(
    'Sets are level. Add a deciding set or tiebreak.',
  );
});

test('typing continues in a third set when sets are level', () => {
  expect(evaluateEntry(applyInputs([6, 4, 3, 6, 7, 5])).score.sets).toEqual(
    parseSets('6-4 3-6 7-5'),
  );
});

test('the next key corrects a tied set', () => {
  expect(evaluateEntry(applyInputs([6, 6, 7])).score.sets).toEqual(parseSets('6-7'));
});

test('a selected cell is overwritten', () => {
  const state = applyInputs([
    6,
    3,
    6,
    4,
    { type: 'cellSelected', cursor: { columnIndex: 0, side: 'b' } },
    1,
  ]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('6-1 6-4'));
});

test('an added set receives the next keys', () => {
  const state = applyInputs([6, 3, 6, 4, { type: 'setAdded' }, 2, 6]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('6-3 6-4 2-6'));
});

test('the last set can be removed', () => {
  const state = applyInputs([6, 3, 6, 4, { type: 'lastColumnRemoved' }]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('6-3'));
});

test('a match tiebreak replaces the empty third set and counts as 1-0', () => {
  const state = applyInputs([6, 4, 3, 6, { type: 'tiebreakAdded' }, 10, 8]);

  expect(evaluateEntry(state).score).toEqual({
    outcome: 'completed',
    sets: parseSets('6-4 3-6 1-0'),
    tiebreak: { a: 10, b: 8 },
  });
});

test('a retirement fills in the remaining games', () => {
  const state = applyInputs([retirementOfSideA, 6, 3, 2, 1]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('6-3 2-6 0-6'));
});

test('a walkover fills in two sets for the opponent', () => {
  const state = applyInputs([walkoverOfSideA]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('0-6 0-6'));
});

test('an edited walkover cannot be won by the absent side', () => {
  const state = applyInputs([walkoverOfSideA, 6, 0, 6, 0]);

  expect(evaluateEntry(state).message).toBe('The side that didn’t play can’t win.');
});

test('leaving the walkover restores the typed score', () => {
  const state = applyInputs([
    7,
    5,
    walkoverOfSideA,
    { type: 'outcomeSelected', outcome: 'completed', forfeitingSide: null },
  ]);

  expect(evaluateEntry(state).score.sets).toEqual(parseSets('7-5'));
});

test.each([
  { outcome: 'completed', sets: parseSets('6-4 3-6 0-1'), tiebreak: { a: 10, b: 12 } },
  { outcome: 'retired', sets: parseSets('6-3 2-6 0-6'), tiebreak: null },
  { outcome: 'walkover', sets: parseSets('6-0'), tiebreak: null },
])('a stored $outcome score opens unchanged', (score) => {
  expect(evaluateEntry(createEntryState('b', score)).score).toEqual(score);
});
