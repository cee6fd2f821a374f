import type { FieldProps } from './Field';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** One sentence, shown in the list and, once selected, as the default helper text. */
  description?: string;
}

export interface SelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  disabled?: boolean;
}
