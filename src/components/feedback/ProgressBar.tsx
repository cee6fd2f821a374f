import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  variant?: 'default' | 'onHero';
}

export function ProgressBar({
  label,
  value,
  max,
  variant = 'default',
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  const isOnHero = variant === 'onHero';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isOnHero && styles.heroTrack]}
    >
      <View style={[styles.fill, isOnHero && styles.heroFill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  heroTrack: { backgroundColor: colors.heroTrack },
  heroFill: { backgroundColor: colors.accent },
}));
