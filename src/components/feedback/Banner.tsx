import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, toneColors, useTheme } from '@/theme';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import type { Action } from '../buttons/Button';
import { TextLink } from '../buttons/TextLink';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

const appearances = {
  info: { ...toneColors.neutral, defaultIcon: 'information-circle' },
  success: { ...toneColors.success, defaultIcon: 'checkmark-circle' },
  warning: { ...toneColors.warning, defaultIcon: 'alert-circle' },
  error: { ...toneColors.error, defaultIcon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  /** Screen readers announce the `error` tone when it appears. */
  tone?: keyof typeof appearances;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground, defaultIcon } = appearances[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodySmall" weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" weight={title ? 'regular' : 'medium'} color={foreground}>
          {message}
        </Text>
      </View>
      {action && <TextLink {...action} color={foreground} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: 44,
    alignContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  // The action wraps to its own line when the text would be narrower than this basis.
  text: { flexGrow: 1, flexBasis: '55%' },
}));
