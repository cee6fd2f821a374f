import type { StandingResponse, StandingsSeries } from '@/api';
import { formatWinPercentage } from '@/utils/numbers';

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

/** "up to court 1", for screen readers. `nextCourtNumber` must not be null. */
export function describeNextCourt({ nextCourtNumber, courtMovement }: StandingResponse): string {
  if (courtMovement === 0) return `stays on court ${nextCourtNumber}`;
  return `${courtMovement > 0 ? 'up' : 'down'} to court ${nextCourtNumber}`;
}

/** Each stat with the name of its column, for screen readers. */
export function describeStats({
  matches,
  sets,
  games,
  winPercentage,
}: StandingStats): StandingStats {
  return {
    matches: `matches ${matches}`,
    sets: `sets ${sets}`,
    games: `games ${games}`,
    winPercentage: `${winPercentage} won`,
  };
}
