import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, gutter, spacing } from '@/theme';

interface ScreenContentProps {
  /** `false` when a footer below already clears the home indicator. */
  hasBottomInset?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Applies the gutter and the gap between a screen's blocks. */
export function ScreenContent({
  hasBottomInset = true,
  style,
  children,
}: ScreenContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = gutter + (hasBottomInset ? insets.bottom : 0);
  return <View style={[styles.content, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, gap: spacing.md, padding: gutter },
}));
