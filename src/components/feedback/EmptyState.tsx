import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type Tone } from '@/theme';

import { type Action, Button } from '../buttons/Button';
import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  iconTone?: Tone;
  illustration?: ReactNode;
  action?: Action & { loading?: boolean };
  secondaryAction?: Action;
}

/** Fills and centres itself in the remaining height. Its parent supplies the gutter. */
export function EmptyState({
  title,
  message,
  icon,
  iconTone,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={iconTone} size={72} />}
      <View style={styles.text}>
        <Text role="heading" variant={illustration ? 'headline' : 'title'} align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="tonal" />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingVertical: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.md },
}));
