import type { ReactNode } from 'react';

import { createStyles, minTouchTarget, radii, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Touchable } from '../buttons/Touchable';
import { Text } from '../display/Text';

const chipHeight = 36;

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function Chip({ label, selected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      hitSlop={(minTouchTarget - chipHeight) / 2}
      onPress={handlePress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="bodySmall" weight="medium" color={selected ? 'onPrimary' : 'onSurface'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: chipHeight,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
