import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyles, spacing, useTheme } from '@/theme';

import { Text } from './Text';

interface LogoProps {
  /** The ball's diameter. The name scales with it. */
  size: number;
  /** Adds the app's name, in the text colour of a hero. */
  showName?: boolean;
}

export function Logo({ size, showName = false }: LogoProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Upcourt" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.accent} />
        <Path
          d="M50 72V29M32 46l18-18 18 18"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {showName && (
        <Text
          variant="display"
          color="onHero"
          allowFontScaling={false}
          style={{ fontSize: size * 0.58, lineHeight: size }}
        >
          Upcourt
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
