import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/theme';

import { Text } from '../display/Text';
import { HeroBackground } from './HeroBackground';

interface HeroCardProps {
  /** The small yellow label above the content. */
  overline?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeroCard({ overline, contentStyle, children }: HeroCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <HeroBackground layout="card" style={[styles.content, contentStyle]}>
        {overline ? (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        {children}
      </HeroBackground>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shadow: { borderRadius: radii.hero, backgroundColor: colors.heroStart, boxShadow: shadows.hero },
  content: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.hero, overflow: 'hidden' },
}));
