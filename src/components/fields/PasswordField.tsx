import { type ReactNode, useState } from 'react';

import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(
  props: Omit<TextFieldProps, 'secureTextEntry' | 'trailing'>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="onSurfaceVariant"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
