import type { ReactNode } from 'react';

import type { PickerMode } from '@/utils/pickerValues';

export interface DateTimePickerProps {
  mode: PickerMode;
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode, or empty. */
  value: string;
  /** `value` as the user reads it. */
  valueText: string;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  disabled?: boolean;
  onChange: (value: string) => void;
  /** The closed field. Pressing it opens the picker. */
  children: ReactNode;
}
