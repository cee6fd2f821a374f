import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, View } from 'react-native';

import { createStyles, fontFamilies } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { IconButton } from '../buttons/IconButton';
import { Field, type FieldProps } from './Field';
import { useInputStyles, useThemedInputProps } from './useInputStyles';

interface StepperFieldProps extends FieldProps {
  value: number;
  /** Receives only integers between `min` and `max`. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  ref?: Ref<TextInputInstance>;
}

/** A non-negative integer that can be stepped or typed. */
export function StepperField({
  label,
  helperText,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  ref,
}: StepperFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const themedProps = useThemedInputProps();
  // While it is being typed, the text may be empty or below `min`.
  const [draftText, setDraftText] = useState<string | null>(null);

  function emitClampedValue(nextValue: number): void {
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  function handleStep(delta: number): void {
    playSelectionHaptic();
    setDraftText(null);
    emitClampedValue(value + delta);
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setDraftText(Number(digits) > max ? String(max) : digits);
    if (digits !== '') emitClampedValue(Number(digits));
  }

  return (
    <Field label={label} helperText={helperText} error={error}>
      <View style={[inputStyles.box, inputStyles.row, Boolean(error) && inputStyles.invalid]}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => handleStep(-step)}
        />
        <TextInput
          {...themedProps}
          ref={ref}
          aria-label={label}
          inputMode="numeric"
          // The number pad of iOS has no key that closes it without this.
          returnKeyType="done"
          selectTextOnFocus
          value={draftText ?? String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setDraftText(null)}
          style={[inputStyles.input, styles.input]}
        />
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => handleStep(step)}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  input: { paddingHorizontal: 0, textAlign: 'center', fontFamily: fontFamilies.semibold },
}));
