import type { ReactNode } from 'react';

import { useIsVoiceOverRunning } from '../accessibility/useIsVoiceOverRunning';
import { DropdownField } from './DropdownField';
import { RadioListField } from './RadioListField';
import type { SelectProps } from './selectTypes';

export type { SelectOption } from './selectTypes';

export function SelectField<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  // The dropdown wraps its list in one accessible view, whose children VoiceOver cannot select.
  return useIsVoiceOverRunning() ? <RadioListField {...props} /> : <DropdownField {...props} />;
}
