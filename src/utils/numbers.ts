const ordinalSuffixes: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** 3 → "3rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ordinalSuffixes[value % 10] ?? 'th');
  return `${value}${suffix}`;
}

/** (2, "court") → "courts". */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** (2, "match", "matches") → "2 matches". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralizeNoun(count, singular, plural)}`;
}

/** 64.3 → "64.3%". `percentage` is null for a player without a match. */
export function formatWinPercentage(percentage: number | null): string {
  return percentage === null ? '—' : `${percentage.toFixed(1)}%`;
}
