import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { createStyles } from '@/theme';

import { TableCells } from './TableCells';
import type { TableLayout } from './tableLayout';

function renderTitle(title: string): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="onSurfaceVariant" numberOfLines={1}>
      {title}
    </Text>
  );
}

/** Hidden from screen readers, because each cell's label names its column. */
export function TableHeader({ layout }: { layout: TableLayout }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.header}>
      <TableCells
        layout={layout}
        rank={renderTitle('#')}
        player={renderTitle('Player')}
        points={renderTitle('Pts')}
        renderStat={({ title }) => renderTitle(title)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
