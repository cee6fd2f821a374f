import type { ReactNode } from 'react';

import { playSelectionHaptic } from '@/utils/haptics';

import { ListRow, type ListRowProps } from '../cards/ListRow';
import { Icon } from '../display/Icon';

// Paper's Checkbox and RadioButton draw Material glyphs regardless of the icon setting.
const icons = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'avatar' | 'trailing' | 'disabled' | 'aria-label'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  role?: keyof typeof icons;
}

export function CheckboxRow({
  value,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckboxRowProps): ReactNode {
  const { checked, unchecked } = icons[role];

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={value}
      showChevron={false}
      onPress={handlePress}
      leading={
        <Icon name={value ? checked : unchecked} size={24} color={value ? 'primary' : 'outline'} />
      }
    />
  );
}
