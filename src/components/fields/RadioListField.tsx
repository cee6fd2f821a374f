import type { ReactNode } from 'react';

import { ListCard } from '../cards/ListCard';
import { CheckboxRow } from './CheckboxRow';
import { Field } from './Field';
import type { SelectProps } from './selectTypes';

export function RadioListField<Value extends string | number>({
  label,
  helperText,
  error,
  options,
  value,
  onChange,
  disabled,
}: SelectProps<Value>): ReactNode {
  return (
    <Field label={label} helperText={helperText} error={error}>
      <ListCard>
        {options.map((option) => (
          <CheckboxRow
            key={option.value}
            role="radio"
            aria-label={[label, option.label, option.description].filter(Boolean).join(', ')}
            title={option.label}
            subtitle={option.description}
            disabled={disabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
