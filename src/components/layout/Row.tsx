import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({
  gap = 'sm',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View {...viewProps} style={[rowStyle, style]} />;
}
