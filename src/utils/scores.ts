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
