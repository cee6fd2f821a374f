import type { ReactNode } from 'react';

import { constraints } from '@/api';
import { TextField, type TextFieldProps } from '@/components';
import { createTextSchema } from '@/utils/validation';

export const displayNameSchema = createTextSchema(
  constraints.ProfileRequest.displayName,
  'Enter your name.',
);

export function DisplayNameField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Name"
      helperText="This is how other players see you."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
