import type { ReactNode } from 'react';

import { createStyles, maxFontScale, minTouchTarget, radii, spacing } from '@/theme';

import type { Action } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const pillHeight = 34;

interface HeaderPillProps extends Action {
  'aria-label'?: string;
}

export function HeaderPill({
  label,
  onPress,
  'aria-label': ariaLabel = label,
}: HeaderPillProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={ariaLabel}
      hitSlop={(minTouchTarget - pillHeight) / 2}
      onPress={() => onPress()}
      style={styles.pill}
    >
      <Text
        variant="bodySmall"
        weight="semibold"
        color="onPrimaryContainer"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="onPrimaryContainer" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: pillHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
