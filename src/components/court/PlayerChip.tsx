import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, maxFontScale, minTouchTarget, radii, shadows, spacing } from '@/theme';
import { getShortName } from '@/utils/names';

import { Touchable } from '../buttons/Touchable';
import { Avatar } from '../display/Avatar';
import { Text } from '../display/Text';

const chipHeight = 40;

interface PlayerChipProps {
  /** `null` draws an open spot. */
  name: string | null;
  /** Shows "You" on the accent colour. */
  isCurrentUser?: boolean;
  selected?: boolean;
  dimmed?: boolean;
  onPress?: () => void;
  /** Read by screen readers after the name of a pressable chip. */
  description?: string;
  style?: StyleProp<ViewStyle>;
}

export function PlayerChip({
  name,
  isCurrentUser = false,
  selected = false,
  dimmed = false,
  onPress,
  description,
  style,
}: PlayerChipProps): ReactNode {
  const styles = useStyles();
  const shortName = name ? getShortName(name) : 'Open spot';
  const label = isCurrentUser ? 'You' : shortName;
  const chipStyle = [
    styles.chip,
    name ? styles.filled : styles.open,
    isCurrentUser && styles.currentUser,
    selected && styles.selected,
    dimmed && styles.dimmed,
    style,
  ];
  const content = (
    <>
      {name ? <Avatar name={name} size={28} /> : null}
      <Text
        aria-label={
          onPress && [label, description, selected && 'selected'].filter(Boolean).join(', ')
        }
        variant="bodySmall"
        weight="semibold"
        color={name ? 'onCourtChip' : 'onCourt'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.name}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={name ?? label} style={chipStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={name ?? undefined}
      hitSlop={(minTouchTarget - chipHeight) / 2}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: chipHeight,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.courtChip, boxShadow: shadows.chip },
  open: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onCourt,
    backgroundColor: colors.courtOpenSpot,
  },
  currentUser: { backgroundColor: colors.accent },
  // The dark inner ring keeps the selection visible on the accent-coloured chip and on cards.
  selected: { boxShadow: `0 0 0 2px ${colors.onAccent}, 0 0 0 5px ${colors.accent}` },
  dimmed: { opacity: 0.35 },
  name: { flexShrink: 1, fontSize: 13, userSelect: 'none' },
}));
