import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
