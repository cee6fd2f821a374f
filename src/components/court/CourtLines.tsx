import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A tennis court in decimetres: outline, singles sidelines, service lines, centre line and net. */
const courtPath = 'M0 0H110V238H0ZM14 0V238M96 0V238M14 55H96M14 183H96M55 55V183M0 119H110';

const layouts = {
  card: { viewBox: '0 0 358 240', transform: 'translate(318 -50) rotate(24) scale(1.5)' },
  screen: { viewBox: '0 0 390 844', transform: 'translate(236 -62) rotate(24) scale(3.4)' },
};

interface CourtLinesProps {
  layout: keyof typeof layouts;
}

/** Faint, tilted court lines that fill the parent. */
export function CourtLines({ layout }: CourtLinesProps): ReactNode {
  const { colors } = useTheme();
  const { viewBox, transform } = layouts[layout];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMaxYMin slice">
        <Path
          d={courtPath}
          transform={transform}
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={0.13}
          strokeWidth={1.6}
        />
      </Svg>
    </View>
  );
}
