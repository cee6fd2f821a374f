import type { ReactNode } from 'react';

import { type ColorToken, createStyles, minTouchTarget, radii, spacing } from '@/theme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  icon?: IconName;
  color?: ColorToken;
}

/** A small text action. Negative margins align its label with neighbouring content. */
export function TextLink({ label, onPress, icon, color = 'primary' }: TextLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodySmall" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: minTouchTarget,
    minWidth: minTouchTarget,
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
}));
