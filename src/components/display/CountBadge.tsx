import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { createStyles, fontFamilies } from '@/theme';

const maxDisplayedCount = 99;

interface CountBadgeProps {
  count: number;
  variant?: 'primary' | 'error' | 'accent';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. Hidden from screen readers: the parent's label states the count. */
export function CountBadge({ count, variant = 'primary', style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Badge size={18} allowFontScaling={false} style={[styles.badge, styles[variant]]}>
        {count > maxDisplayedCount ? `${maxDisplayedCount}+` : count}
      </Badge>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { pointerEvents: 'none' },
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 18, paddingHorizontal: 5 },
  primary: { backgroundColor: colors.primary, color: colors.onPrimary },
  error: { backgroundColor: colors.error, color: colors.onError },
  accent: { backgroundColor: colors.accent, color: colors.onAccent },
}));
