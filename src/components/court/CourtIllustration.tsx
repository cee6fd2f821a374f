import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyles, radii, useTheme } from '@/theme';

import { CourtMarkings, type CourtSport } from './CourtMarkings';

interface CourtIllustrationProps {
  sport?: CourtSport;
}

/** A full-width court with a ball in flight, for empty states. */
export function CourtIllustration({ sport = 'tennis' }: CourtIllustrationProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.court, { backgroundColor: colors[`${sport}Court`] }]}>
      <CourtMarkings sport={sport} inset={14} />
      <Svg width="100%" height="100%" viewBox="0 0 342 171">
        <Path
          d="M48 118Q160 -14 240 65"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <Circle cx={240} cy={65} r={10} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(() => ({
  court: { width: '100%', maxWidth: 400, aspectRatio: 2, borderRadius: radii.card },
}));
