import type { ReactNode } from 'react';
import { type Role, View } from 'react-native';

import { cardPadding, createStyles, spacing, type Tone } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Avatar, type AvatarProps } from '../display/Avatar';
import { Icon, type IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

export interface ListRowProps {
  title: string;
  /** Truncates the title. By default it wraps, and a name beside an `avatar` gets two lines. */
  titleLineCount?: number;
  subtitle?: string;
  /** Truncates the subtitle. By default it wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  iconTone?: Tone;
  avatar?: AvatarProps;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  role?: Role;
  'aria-label'?: string;
  'aria-checked'?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  avatar,
  titleLineCount = avatar ? 2 : undefined,
  leading,
  trailing,
  onPress,
  destructive = false,
  showChevron = onPress !== undefined && !destructive,
  disabled = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, disabled && styles.disabled];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={destructive ? 'error' : iconTone} />}
      {avatar && <Avatar {...avatar} />}
      <View style={styles.text}>
        <Text
          weight="semibold"
          color={destructive ? 'error' : 'onSurface'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {showChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: cardPadding,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
  disabled: { opacity: 0.45 },
}));
