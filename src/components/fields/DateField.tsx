import type { ReactNode } from 'react';

import { PickerField, type PickerFieldProps } from './PickerField';

/** `value` is `YYYY-MM-DD`, or empty. */
export function DateField(props: Omit<PickerFieldProps, 'mode'>): ReactNode {
  return <PickerField {...props} mode="date" />;
}
