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
