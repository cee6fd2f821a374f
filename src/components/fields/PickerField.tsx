import type { ReactNode } from 'react';

import { useServices } from '@/services';
import { createStyles, spacing } from '@/theme';
import { formatDateWithYear, formatTime } from '@/utils/dates';
import { parsePickerValue, type PickerMode } from '@/utils/pickerValues';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

const appearances = {
  date: { icon: 'calendar-outline', placeholder: 'Choose a date', formatValue: formatDateWithYear },
  time: { icon: 'time-outline', placeholder: 'Choose a time', formatValue: formatTime },
} as const;

export interface PickerFieldProps extends FieldProps {
  mode: PickerMode;
  value: string;
  onChange: (value: string) => void;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  disabled?: boolean;
}

export function PickerField({
  label,
  helperText,
  error,
  mode,
  value,
  onChange,
  minimumDate,
  disabled = false,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { DateTimePicker } = useServices();
  const { icon, placeholder, formatValue } = appearances[mode];
  const valueText = value ? formatValue(parsePickerValue(value, mode)) : placeholder;

  return (
    <Field label={label} helperText={helperText} error={error}>
      <DateTimePicker
        mode={mode}
        label={label}
        value={value}
        valueText={valueText}
        minimumDate={minimumDate}
        disabled={disabled}
        onChange={onChange}
      >
        <Row
          style={[
            inputStyles.box,
            styles.box,
            Boolean(error) && inputStyles.invalid,
            disabled && inputStyles.disabled,
          ]}
        >
          <Text color={value ? 'onSurface' : 'placeholder'} style={styles.value}>
            {valueText}
          </Text>
          <Icon name={icon} />
        </Row>
      </DateTimePicker>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  box: { padding: spacing.md },
  value: { flex: 1 },
}));
