type Side = 'a' | 'b';
type SetScore = Record<Side, number>;

export function getOpposingSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}

export function countSetsWon(sets: readonly SetScore[], side: Side): number {
  return sets.filter((set) => set[side] > set[getOpposingSide(side)]).length;
}

/** Returns the side that won more of `sets`, or null when they are level. */
export function getWinningSide(sets: readonly SetScore[]): Side | null {
  const difference = countSetsWon(sets, 'a') - countSetsWon(sets, 'b');
  if (difference === 0) return null;
  return difference > 0 ? 'a' : 'b';
}
