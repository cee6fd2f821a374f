import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { createStyles, fontFamilies, maxFontScale, radii, typeScale } from '@/theme';

import { Field, type FieldProps } from './Field';
import { useInputStyles, useThemedInputProps } from './useInputStyles';

export const codeLength = 6;

const inputPropsByKind = {
  digits: {
    mask: Array<RegExp>(codeLength).fill(/\d/),
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  },
  alphanumeric: {
    mask: Array<RegExp>(codeLength).fill(/[a-zA-Z0-9]/),
    autoCapitalize: 'characters',
    autoComplete: 'off',
  },
} as const;

interface CodeFieldProps extends FieldProps {
  kind: keyof typeof inputPropsByKind;
  value: string;
  /** Receives the code in upper case, without separators. */
  onChange: (code: string) => void;
  /** Called when typing, paste or autofill produces a new full-length code. */
  onComplete?: (code: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function CodeField({
  label,
  helperText,
  error,
  kind,
  value,
  onChange,
  onComplete,
  onSubmitEditing,
  autoFocus,
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const themedProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(maskedText: string): void {
    const code = maskedText.toUpperCase();
    if (code === value) return;
    onChange(code);
    if (code.length === codeLength) onComplete?.(code);
  }

  return (
    <Field label={label} helperText={helperText} error={error}>
      <View
        style={[
          inputStyles.box,
          inputStyles.row,
          styles.box,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <MaskInput
          {...themedProps}
          {...inputPropsByKind[kind]}
          aria-label={label}
          autoCorrect={false}
          autoFocus={autoFocus}
          maxFontSizeMultiplier={maxFontScale.compact}
          placeholder={'·'.repeat(codeLength)}
          value={value}
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.input, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  box: { borderRadius: radii.card },
  input: {
    minHeight: 68,
    paddingRight: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.bold,
    fontSize: typeScale.display.fontSize,
    letterSpacing: 10,
  },
}));
