import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, maxFontScale, spacing } from '@/theme';

import { Text } from '../display/Text';

interface StatRowProps {
  stats: readonly { value: string | number; label: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text
            variant="title"
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {value}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  stat: { flex: 1, alignItems: 'center' },
}));
