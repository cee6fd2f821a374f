import { formatCount } from './numbers';

export const sportLabels = { tennis: 'Tennis', padel: 'Padel' } as const;

export const roleLabels = { captain: 'Captain', player: 'Player' } as const;

export const formatLabels = {
  roundRobin: 'Round robin',
  ladder: 'Ladder',
  progressive: 'Progressive',
} as const;

export const playTypeLabels = { singles: 'Singles', doubles: 'Doubles' } as const;

/** "Winter Ladder · week 5". */
export function formatEventTitle(event: { seriesName: string; weekNumber: number }): string {
  return `${event.seriesName} · week ${event.weekNumber}`;
}

/** "Ladder · Doubles". */
export function formatSeriesType(series: {
  format: keyof typeof formatLabels;
  playType: keyof typeof playTypeLabels;
}): string {
  return `${formatLabels[series.format]} · ${playTypeLabels[series.playType]}`;
}

/** "4 courts · 14 Mill Lane". */
export function formatVenueDetails(venue: { courtCount: number; addressText: string }): string {
  return `${formatCount(venue.courtCount, 'court')} · ${venue.addressText}`;
}

export function formatMemberName(displayName: string, isCurrentUser: boolean): string {
  return isCurrentUser ? `${displayName} (you)` : displayName;
}

/** Joins the non-empty strings of `details` with a middle dot. */
export function joinDetails(...details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** An event that was kept when its series was shortened has a `weekNumber` above `weekCount`. */
export function formatWeekNumber(weekNumber: number, weekCount: number): string {
  return weekNumber > weekCount ? `${weekNumber}` : `${weekNumber} of ${weekCount}`;
}
