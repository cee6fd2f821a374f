import { getWinningSide } from '@/utils/scores';

import {
  type Column,
  type EntryState,
  isColumnComplete,
  isColumnEmpty,
  type Score,
} from './entryReducer';
import {
  buildRetirementSets,
  convertTiebreakToSet,
  findScoreError,
  levelSetsMessage,
} from './scoreRules';

export type Evaluation =
  { status: 'valid'; score: Score } | { status: 'incomplete' | 'invalid'; message: string };

function isColumnPartial(column: Column): boolean {
  return !isColumnEmpty(column) && !isColumnComplete(column);
}

function findMissingInput({ outcome, columns }: EntryState): string | null {
  if (columns.every(isColumnEmpty)) {
    return outcome === 'retired' ? 'Enter the score so far.' : 'Tap the games each side won.';
  }
  return columns.some(isColumnPartial) ? 'Enter the other side’s score.' : null;
}

function buildScore({ outcome, forfeitingSide, columns }: EntryState): Score {
  const completeColumns = columns.filter(isColumnComplete);
  const sets = completeColumns.map(({ isTiebreak, ...pair }) =>
    isTiebreak ? convertTiebreakToSet(pair) : pair,
  );
  const tiebreak = completeColumns.find(({ isTiebreak }) => isTiebreak);
  return {
    outcome,
    sets:
      outcome === 'retired' && forfeitingSide ? buildRetirementSets(sets, forfeitingSide) : sets,
    tiebreak: tiebreak ? { a: tiebreak.a, b: tiebreak.b } : null,
  };
}

/** Returns the score to submit, or what prevents it. Empty columns are ignored. */
export function evaluateEntry(state: EntryState): Evaluation {
  const missingInput = findMissingInput(state);
  if (missingInput) return { status: 'incomplete', message: missingInput };

  const score = buildScore(state);
  const message = findScoreError(score.sets, score.tiebreak);
  if (message) return { status: message === levelSetsMessage ? 'incomplete' : 'invalid', message };
  if (getWinningSide(score.sets) === state.forfeitingSide) {
    return { status: 'invalid', message: 'The side that didn’t play can’t win.' };
  }
  return { status: 'valid', score };
}
