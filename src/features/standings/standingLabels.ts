import type { StandingResponse, StandingsSeries } from '@/api';
import { formatCount, formatOrdinal, formatWinPercentage } from '@/utils/numbers';

export function describeProgress({ status, latestWeekNumber }: StandingsSeries): string {
  if (status === 'finished') return 'Finished';
  return latestWeekNumber === null ? 'No results' : `After week ${latestWeekNumber}`;
}

export interface StandingStats {
  matches: string;
  sets: string;
  games: string;
  winPercentage: string;
}

export function formatStats(standing: StandingResponse): StandingStats {
  return {
    matches: `${standing.won}–${standing.lost}`,
    sets: `${standing.setsWon}–${standing.setsLost}`,
    games: `${standing.gamesWon}–${standing.gamesLost}`,
    winPercentage: formatWinPercentage(standing.winPercentage),
  };
}

/** "↑ Court 1", or null for a member without a ladder position. */
export function formatNextCourt({
  nextCourtNumber,
  courtMovement,
}: StandingResponse): string | null {
  if (nextCourtNumber === null) return null;
  if (courtMovement === 0) return `Court ${nextCourtNumber}`;
  return `${courtMovement > 0 ? '↑' : '↓'} Court ${nextCourtNumber}`;
}

function describeNextCourt({ nextCourtNumber, courtMovement }: StandingResponse): string | null {
  if (nextCourtNumber === null) return null;
  if (courtMovement === 0) return `stays on court ${nextCourtNumber}`;
  return `${courtMovement > 0 ? 'up' : 'down'} to court ${nextCourtNumber}`;
}

/** The whole row as one phrase, for screen readers. */
export function describeStanding(standing: StandingResponse, isRanked: boolean): string {
  const stats = formatStats(standing);
  const record =
    standing.played === 0
      ? 'no matches yet'
      : `matches ${stats.matches}, sets ${stats.sets}, games ${stats.games}, ${stats.winPercentage} won`;
  return [
    isRanked && formatOrdinal(standing.rank),
    standing.displayName,
    formatCount(standing.points, 'point'),
    record,
    describeNextCourt(standing),
  ]
    .filter(Boolean)
    .join(', ');
}
