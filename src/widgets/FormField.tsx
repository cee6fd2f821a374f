import type { ReactNode } from 'react';
import {
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import type { ApiForm } from '@/hooks/useApiForm';

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  ref: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends Path<Values>> {
  form: ApiForm<Values>;
  name: Name;
  children: (props: ControlProps<PathValue<Values, Name>>) => ReactNode;
}

/** Connects one field component to the value `name` of `form`. */
export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  children,
}: FormFieldProps<Values, Name>): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control: form.control, name });
  return children({ value, onChange, ref, error: fieldState.error?.message });
}
