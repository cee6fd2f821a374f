import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, gutter, maxFontScale, spacing } from '@/theme';
import { formatTimestamp, type Instant } from '@/utils/dates';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface OfflineBannerProps {
  lastUpdatedAt?: Instant;
}

export function OfflineBanner({ lastUpdatedAt }: OfflineBannerProps): ReactNode {
  const styles = useStyles();
  const message = lastUpdatedAt
    ? `You’re offline · last updated ${formatTimestamp(lastUpdatedAt)}`
    : 'You’re offline';
  useAnnouncement(message);

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text
        variant="caption"
        weight="semibold"
        color="warning"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
}));
