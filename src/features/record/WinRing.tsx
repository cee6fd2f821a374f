import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components';
import { createStyles, useTheme } from '@/theme';
import { formatWinPercentage } from '@/utils/numbers';

const size = 104;
const strokeWidth = 10;
const center = size / 2;
const radius = center - strokeWidth / 2;
const circumference = 2 * Math.PI * radius;

export function WinRing({ percentage }: { percentage: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = formatWinPercentage(percentage);
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View accessible role="img" aria-label={`${label} won`} style={styles.ring}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.surfaceVariant} />
        {percentage > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percentage) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={percentage < 100 ? 'title' : 'heading'} allowFontScaling={false}>
        {label}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
        won
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
}));
