import type { StandingResponse } from '@/api';
import { maxFontScale, spacing } from '@/theme';

import { formatStats, type StandingStats } from './standingLabels';

export const rowPadding = spacing.md;

const minNameWidth = 96;
const cellPadding = 10;
/** Upper bounds for the width of one character at the font size of each kind of cell. */
const characterWidths = { stat: 7.6, rank: 10, points: 11 };

const statColumns = [
  { key: 'matches', title: 'W–L', minLength: 3.5 },
  { key: 'sets', title: 'Sets', minLength: 3.5 },
  { key: 'games', title: 'Games', minLength: 5 },
  { key: 'winPercentage', title: 'Win %', minLength: 5 },
] as const;

export interface TableLayout {
  rankWidth: number;
  pointsWidth: number;
  statColumns: { key: keyof StandingStats; title: string; width: number }[];
  /** The stats take a line of their own, because they would leave too little width for names. */
  isStacked: boolean;
}

/** Sizes each column for its longest value, so that virtualized rows align without measuring. */
export function computeTableLayout(
  standings: StandingResponse[],
  { width, fontScale }: { width: number; fontScale: number },
): TableLayout {
  const scale = Math.min(fontScale, maxFontScale.content);

  function computeWidth(values: unknown[], characterWidth: number, minLength: number): number {
    const length = Math.max(minLength, ...values.map((value) => String(value).length));
    return Math.ceil(length * characterWidth * scale) + cellPadding;
  }

  const stats = standings.map(formatStats);
  const columns = statColumns.map(({ key, title, minLength }) => {
    const values = stats.map((row) => row[key]);
    return { key, title, width: computeWidth(values, characterWidths.stat, minLength) };
  });
  const points = standings.map((standing) => standing.points);
  const pointsWidth = computeWidth(points, characterWidths.points, 2);
  const rankWidth = computeWidth([standings.length], characterWidths.rank, 2);
  const statsWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const nameWidth = width - 2 * rowPadding - rankWidth - statsWidth - pointsWidth;
  return {
    rankWidth,
    pointsWidth,
    statColumns: columns,
    isStacked: nameWidth < minNameWidth * scale,
  };
}
