import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, createStyles, minTouchTarget, radii, spacing, useTheme } from '@/theme';

import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: ColorToken;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onPrimaryContainer',
  background = 'transparent',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={disabled && styles.disabled}>
      <Touchable
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={24} color={color} />
      </Touchable>
      <CountBadge count={badgeCount} variant="error" style={styles.badge} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  disabled: { opacity: 0.4 },
}));
