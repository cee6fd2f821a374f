import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { useTheme } from '@/theme';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style' | 'ref'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with a ripple on Android and a highlight on iOS, clipped to its radius. */
export function Touchable({ children, ...rippleProps }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      {...rippleProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
