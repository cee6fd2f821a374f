import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorPair, createStyles, minTouchTarget, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { Touchable } from './Touchable';

const compactHeight = 40;

const variantColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorContainer', foreground: 'error' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onHero: { background: 'heroControl', foreground: 'onHeroControl' },
  onHeroTranslucent: { background: 'heroTranslucent', foreground: 'onHero' },
  text: { background: 'transparent', foreground: 'primary' },
  textNeutral: { background: 'transparent', foreground: 'onSurfaceVariant' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof variantColors;

/** A labelled action that a component renders as a button or a link. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Marks one option of an exclusive choice. When defined, the role is `radio`. */
  selected?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  selected,
  compact = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={ariaLabel}
      aria-checked={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={compact ? (minTouchTarget - compactHeight) / 2 : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'onHeroTranslucent' && styles.outlined,
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <Spinner color={foreground} />}
      {icon && !loading && <Icon name={icon} size={compact ? 18 : 20} color={foreground} />}
      <Text
        variant={compact ? 'bodySmall' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: minTouchTarget,
    minWidth: minTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: compactHeight, gap: 6 },
  outlined: { borderWidth: 1, borderColor: colors.heroOutline },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
