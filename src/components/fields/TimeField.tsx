import type { ReactNode } from 'react';

import { PickerField, type PickerFieldProps } from './PickerField';

/** `value` is `HH:mm`, or empty. */
export function TimeField(props: Omit<PickerFieldProps, 'mode' | 'minimumDate'>): ReactNode {
  return <PickerField {...props} mode="time" />;
}
