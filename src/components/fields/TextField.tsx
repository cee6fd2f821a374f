import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';

import { createStyles } from '@/theme';

import { Field, type FieldProps } from './Field';
import { useInputStyles, useThemedInputProps } from './useInputStyles';

type ReplacedInputProps = 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, ReplacedInputProps> {
  value: string;
  onChange: (value: string) => void;
  /** Rendered inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  helperText,
  error,
  onChange,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const themedProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} helperText={helperText} error={error}>
      <View
        style={[
          inputStyles.box,
          inputStyles.row,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? helperText}
          // Keeps the keyboard open while focus moves to the next field.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...themedProps}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));
