import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field, Text, Touchable } from '@/components';
import { createStyles, maxFontScale, minTouchTarget, radii } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const weekdayOptions = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  weekday,
  name: format(setDay(new Date(), weekday), 'EEEE'),
}));

interface WeekdayFieldProps {
  /** 0 is Sunday. */
  value: number;
  onChange: (weekday: number) => void;
}

export function WeekdayField({ value, onChange }: WeekdayFieldProps): ReactNode {
  const styles = useStyles();

  function selectWeekday(weekday: number): void {
    playSelectionHaptic();
    onChange(weekday);
  }

  return (
    <Field label="Weekday">
      <View role="radiogroup" aria-label="Weekday" style={styles.group}>
        {weekdayOptions.map(({ weekday, name }) => (
          <Touchable
            key={weekday}
            role="radio"
            aria-label={name}
            aria-checked={weekday === value}
            onPress={() => selectWeekday(weekday)}
            style={[styles.option, weekday === value && styles.selected]}
          >
            <Text
              variant="bodySmall"
              weight="medium"
              color={weekday === value ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {name.slice(0, 3)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  option: {
    flex: 1,
    minHeight: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primary },
}));
