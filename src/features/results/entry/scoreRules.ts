/** The server's score validation, repeated for offline use, and the scores of unfinished matches. */
import type { ScorePair } from '@/api';
import { type CourtSide, getOpposingSide, getWinningSide } from '@/utils/scores';

export const maxSetCount = 5;
export const maxGamesPerSet = 7;
export const maxTiebreakPoints = 99;
export const levelSetsMessage = 'Sets are level. Add a deciding set or tiebreak.';

function isOutOfRange({ a, b }: ScorePair, maxValue: number): boolean {
  return Math.min(a, b) < 0 || Math.max(a, b) > maxValue;
}

/** A match tiebreak counts as a set of 1–0. */
export function convertTiebreakToSet({ a, b }: ScorePair): ScorePair {
  return { a: Number(a > b), b: Number(b > a) };
}

function findTiebreakError(sets: ScorePair[], tiebreak: ScorePair): string | null {
  if (tiebreak.a === tiebreak.b) return 'A tiebreak cannot be tied.';
  if (isOutOfRange(tiebreak, maxTiebreakPoints)) {
    return `Tiebreak points must be between 0 and ${maxTiebreakPoints}.`;
  }
  const lastSet = sets.at(-1);
  const expectedSet = convertTiebreakToSet(tiebreak);
  if (lastSet?.a !== expectedSet.a || lastSet.b !== expectedSet.b) {
    return 'A match tiebreak counts as a last set of 1–0 for its winner.';
  }
  return null;
}

/** Returns the message of the first violated rule, or null for a valid score. */
export function findScoreError(sets: ScorePair[], tiebreak?: ScorePair | null): string | null {
  const tiebreakError = tiebreak && findTiebreakError(sets, tiebreak);
  if (tiebreakError) return tiebreakError;
  if (sets.some(({ a, b }) => a === b)) return 'A set cannot be tied.';
  if (sets.length === 0) return 'Enter at least one set.';
  if (sets.length > maxSetCount) return `A match has at most ${maxSetCount} sets.`;
  if (sets.some((set) => isOutOfRange(set, maxGamesPerSet))) {
    return `Games in a set must be between 0 and ${maxGamesPerSet}.`;
  }
  return getWinningSide(sets) ? null : levelSetsMessage;
}

function buildLostSet(losingSide: CourtSide, gameCount: number): ScorePair {
  const winnerGameCount = gameCount < 5 ? 6 : 7;
  return losingSide === 'a'
    ? { a: gameCount, b: winnerGameCount }
    : { a: winnerGameCount, b: gameCount };
}

function isSetFinished({ a, b }: ScorePair): boolean {
  const leaderGameCount = Math.max(a, b);
  return leaderGameCount === 7 || (leaderGameCount === 6 && Math.abs(a - b) >= 2);
}

export function buildWalkoverSets(absentSide: CourtSide): ScorePair[] {
  return [buildLostSet(absentSide, 0), buildLostSet(absentSide, 0)];
}

/** The opponent of `retiredSide` takes the unfinished set, then 6–0 sets until ahead. */
export function buildRetirementSets(playedSets: ScorePair[], retiredSide: CourtSide): ScorePair[] {
  const sets = playedSets.map((set, index) =>
    index === playedSets.length - 1 && !isSetFinished(set)
      ? buildLostSet(retiredSide, set[retiredSide])
      : set,
  );
  while (getWinningSide(sets) !== getOpposingSide(retiredSide)) {
    sets.push(buildLostSet(retiredSide, 0));
  }
  return sets;
}
