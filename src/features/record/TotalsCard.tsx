import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordSummary } from '@/api';
import { Card, Divider, Row, StatRow, Text } from '@/components';
import { createStyles, radii, spacing, toneColors, useTheme } from '@/theme';

import { describeStreak } from './recordText';
import { WinRing } from './WinRing';

const recentMatchCount = 5;

/** `isWin` is undefined for a match that is still to be played. */
function FormBadge({ isWin }: { isWin: boolean | undefined }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (isWin === undefined) return <View style={styles.badge} />;
  const { background, foreground } = toneColors[isWin ? 'success' : 'error'];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="bodySmall" weight="bold" color={foreground} allowFontScaling={false}>
        {isWin ? 'W' : 'L'}
      </Text>
    </View>
  );
}

export function TotalsCard({ record }: { record: RecordSummary }): ReactNode {
  const styles = useStyles();
  const { totals, recentForm } = record;
  const formLabel = recentForm.map((isWin) => (isWin ? 'won' : 'lost')).join(', ');
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <WinRing percentage={totals.winPercentage ?? 0} />
        <View style={styles.form}>
          <Text variant="overline" color="onSurfaceVariant">
            Last five
          </Text>
          <Row accessible role="img" aria-label={`Oldest first: ${formLabel}`} gap="xs">
            {Array.from({ length: recentMatchCount }, (_, index) => (
              <FormBadge key={index} isWin={recentForm[index]} />
            ))}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {describeStreak(record)}
          </Text>
        </View>
      </Row>
      <Divider />
      <StatRow
        stats={[
          { label: 'Matches', value: `${totals.won}–${totals.lost}` },
          { label: 'Sets', value: `${totals.setsWon}–${totals.setsLost}` },
          { label: 'Games', value: `${totals.gamesWon}–${totals.gamesLost}` },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  form: { flex: 1, gap: spacing.sm },
  badge: {
    flex: 1,
    maxWidth: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
