import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import type { Action } from '../buttons/Button';
import { TextLink } from '../buttons/TextLink';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  action?: Action;
}

export function SectionHeader({ title, icon, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} size={32} />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.xs },
  title: { flex: 1 },
}));
