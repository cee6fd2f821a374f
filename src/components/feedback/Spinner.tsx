import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, useTheme } from '@/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size={size} color={colors[color]} />;
}
