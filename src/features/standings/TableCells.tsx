import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { rowPadding, type TableLayout } from './tableLayout';

interface TableCellsProps {
  layout: TableLayout;
  rank: ReactNode;
  player: ReactNode;
  points: ReactNode;
  renderStat: (column: TableLayout['statColumns'][number]) => ReactNode;
}

/** The grid that the header and the rows share. */
export function TableCells({
  layout,
  rank,
  player,
  points,
  renderStat,
}: TableCellsProps): ReactNode {
  const styles = useStyles();
  const { isStacked } = layout;
  return (
    <View style={styles.row}>
      <View style={{ width: layout.rankWidth }}>{rank}</View>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <View style={isStacked ? styles.stackedPlayer : styles.inlinePlayer}>{player}</View>
        <View style={[styles.stats, isStacked && styles.stackedStats]}>
          {layout.statColumns.map((column) => (
            <View key={column.key} style={[{ width: column.width }, !isStacked && styles.centered]}>
              {renderStat(column)}
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.points, { width: layout.pointsWidth }]}>{points}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: rowPadding,
    paddingVertical: spacing.sm,
  },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  inlinePlayer: { flex: 1 },
  stacked: { flex: 1, gap: 2 },
  stackedPlayer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  stats: { flexDirection: 'row' },
  stackedStats: { flexWrap: 'wrap', columnGap: spacing.xs },
  centered: { alignItems: 'center' },
  points: { alignItems: 'flex-end' },
}));
