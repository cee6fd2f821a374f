export type CourtSide = 'a' | 'b';
export type SetScore = Record<CourtSide, number>;

export function getOpposingSide(side: CourtSide): CourtSide {
  return side === 'a' ? 'b' : 'a';
}

export function countSetsWon(sets: readonly SetScore[], side: CourtSide): number {
  return sets.filter((set) => set[side] > set[getOpposingSide(side)]).length;
}

/** Returns the side that won more of `sets`, or null when they are level. */
export function getWinningSide(sets: readonly SetScore[]): CourtSide | null {
  const difference = countSetsWon(sets, 'a') - countSetsWon(sets, 'b');
  if (difference === 0) return null;
  return difference > 0 ? 'a' : 'b';
}

/** Inserts a word joiner after the dash of each score in `text`, so that no line ends in "6–". */
export function preventScoreBreaks(text: string): string {
  return text.replace(/(\d–)(?=\d)/g, '$1\u2060');
}
