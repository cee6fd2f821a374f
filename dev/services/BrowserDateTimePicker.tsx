import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const inputStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Covers the field with a transparent `<input>`, so that it looks as it does on a phone. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  disabled,
  onChange,
  children,
}: DateTimePickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        disabled={disabled}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.currentTarget.value)}
        style={inputStyle}
      />
    </View>
  );
}
