import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { createStyles, radii, useTheme } from '@/theme';
import { uses24HourClock } from '@/utils/deviceLocale';
import { formatPickerValue, parsePickerValue } from '@/utils/pickerValues';

import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { BottomSheet } from '../sheets/BottomSheet';

/** Opens the system dialog on Android. The iOS picker is an inline view, so a sheet hosts it. */
export function SystemDateTimePicker({
  mode,
  label,
  value,
  valueText,
  minimumDate,
  disabled,
  onChange,
  children,
}: DateTimePickerProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const parsedMinimumDate = minimumDate ? parsePickerValue(minimumDate, 'date') : undefined;

  function confirmDate(date: Date): void {
    setDraftDate(null);
    onChange(formatPickerValue(date, mode));
  }

  function openPicker(): void {
    const initialDate = parsePickerValue(value, mode);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        minimumDate: parsedMinimumDate,
        is24Hour: uses24HourClock(),
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        disabled={disabled}
        onPress={openPicker}
        style={styles.trigger}
      >
        {children}
      </Touchable>
      <BottomSheet
        visible={draftDate !== null}
        title={label}
        onClose={() => setDraftDate(null)}
        footer={draftDate && <Button label="Done" onPress={() => confirmDate(draftDate)} />}
      >
        {draftDate && (
          <SystemPicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draftDate}
            minimumDate={parsedMinimumDate}
            accentColor={colors.primary}
            themeVariant={scheme}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
        )}
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(() => ({
  trigger: { borderRadius: radii.control },
  picker: { alignSelf: 'center' },
}));
