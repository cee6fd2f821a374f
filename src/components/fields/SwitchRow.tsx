import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '@/theme';

import { ListRow, type ListRowProps } from '../cards/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch aria-label={title} hitSlop={spacing.md} value={value} onValueChange={onChange} />
      }
    />
  );
}
