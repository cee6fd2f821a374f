import type { ReactNode } from 'react';
import { z } from 'zod';

import { constraints } from '@/api';
import { PasswordField, type TextFieldProps } from '@/components';

const { minLength, maxLength } = constraints.SignUpRequest.password;

export const newPasswordSchema = z
  .string()
  .min(minLength, `Use at least ${minLength} characters.`)
  .max(maxLength, `Use at most ${maxLength} characters.`);

export function NewPasswordField(props: TextFieldProps): ReactNode {
  return (
    <PasswordField
      helperText={`At least ${minLength} characters.`}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
