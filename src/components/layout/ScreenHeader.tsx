import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, maxFontScale, minTouchTarget, spacing } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  /** Replaces the back button; `null` leaves the slot empty. */
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  center,
  left = <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />,
  right,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.slot}>{left}</View>
      <View style={styles.center}>
        {center}
        {!center && title ? (
          <Text
            role="heading"
            weight="semibold"
            color="onPrimaryContainer"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.slot}>{right}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  slot: { flexDirection: 'row', alignItems: 'center', minWidth: minTouchTarget },
  center: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
}));
