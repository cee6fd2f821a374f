import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

import { CourtLines } from '../court/CourtLines';

interface HeroBackgroundProps {
  layout: 'card' | 'screen';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The brand gradient with court lines behind `children`. */
export function HeroBackground({ layout, style, children }: HeroBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      <CourtLines layout={layout} />
      {children}
    </LinearGradient>
  );
}
