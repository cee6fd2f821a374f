import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { LadderWeek, SeriesRank } from '@/api';
import { Card, Row, Text, type TextProps } from '@/components';
import { createStyles, spacing, useTheme } from '@/theme';

const maxWeekCount = 10;
/** With more weeks than this, only the numbers of the week labels fit. */
const maxPrefixedWeekCount = 5;
const minCourtCount = 3;
const rowHeight = 32;

function AxisLabel(props: Pick<TextProps, 'children' | 'style'>): ReactNode {
  return <Text {...props} variant="caption" color="onSurfaceVariant" allowFontScaling={false} />;
}

/** Returns the courts that `weeks` span, extended towards court 1 if there are only a few. */
function listCourtNumbers(weeks: LadderWeek[]): number[] {
  const playedNumbers = weeks.map(({ courtNumber }) => courtNumber);
  const lastNumber = Math.max(...playedNumbers);
  const firstNumber = Math.max(1, Math.min(...playedNumbers, lastNumber - minCourtCount + 1));
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => firstNumber + index);
}

interface LadderChartProps {
  title: string;
  series: SeriesRank;
}

export function LadderChart({ title, series }: LadderChartProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const weeks = series.ladderWeeks.slice(-maxWeekCount);
  const courtNumbers = listCourtNumbers(weeks);
  const weekPrefix = weeks.length > maxPrefixedWeekCount ? '' : 'Wk ';
  const description = weeks
    .map(({ weekNumber, courtNumber }) => `Week ${weekNumber}: court ${courtNumber}`)
    .join('. ');

  function getY(courtNumber: number): number {
    return (courtNumbers.indexOf(courtNumber) + 0.5) * rowHeight;
  }

  const points = weeks.map(({ courtNumber }, index) => ({
    x: `${((index + 0.5) / weeks.length) * 100}%`,
    y: getY(courtNumber),
  }));

  return (
    <Card>
      <Row justify="space-between" gap="xs" wrap>
        <Text role="heading" weight="bold">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {series.seriesName}, by week
        </Text>
      </Row>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <View>
          {courtNumbers.map((courtNumber) => (
            <AxisLabel key={courtNumber} style={styles.courtLabel}>
              Court {courtNumber}
            </AxisLabel>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={courtNumbers.length * rowHeight}>
            {courtNumbers.map(getY).map((y) => (
              <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.outlineVariant} />
            ))}
            {points.slice(1).map(({ x, y }, index) => (
              <Line
                key={x}
                x1={points[index]?.x}
                y1={points[index]?.y}
                x2={x}
                y2={y}
                stroke={colors.primary}
                strokeWidth={2.5}
              />
            ))}
            {points.map(({ x, y }, index) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={5}
                stroke={colors.primary}
                strokeWidth={2.5}
                fill={index === points.length - 1 ? colors.accent : colors.surface}
              />
            ))}
          </Svg>
          <View style={styles.weekAxis}>
            {weeks.map(({ weekNumber }) => (
              <AxisLabel key={weekNumber} style={styles.weekLabel}>
                {weekPrefix + weekNumber}
              </AxisLabel>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  chart: { flexDirection: 'row', gap: spacing.md },
  plot: { flex: 1 },
  courtLabel: { lineHeight: rowHeight },
  weekAxis: { flexDirection: 'row' },
  weekLabel: { flex: 1, textAlign: 'center' },
}));
