import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type Action, Row, Text, Touchable } from '@/components';
import { createStyles, maxFontScale, minTouchTarget, radii, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { maxGamesPerSet, maxTiebreakPoints } from './scoreRules';

/** 0 to 10 are on the first page, so that the usual tiebreak also takes one tap per side. */
const pointsPerPage = 11;
const maxFirstValue = maxTiebreakPoints - pointsPerPage + 1;

interface KeypadProps {
  isTiebreak: boolean;
  onEnter: (value: number) => void;
}

export function Keypad({ isTiebreak, onEnter }: KeypadProps): ReactNode {
  const styles = useStyles();
  const [firstValue, setFirstValue] = useState(0);
  const valueCount = isTiebreak ? pointsPerPage : maxGamesPerSet + 1;

  function enterValue(value: number): void {
    playSelectionHaptic();
    setFirstValue(0);
    onEnter(value);
  }

  const keys: Action[] = Array.from({ length: valueCount }, (_, index) => ({
    label: String(firstValue + index),
    onPress: () => enterValue(firstValue + index),
  }));
  if (isTiebreak) {
    const nextValue = firstValue === maxFirstValue ? 0 : firstValue + pointsPerPage;
    keys.push({
      label: `${nextValue}+`,
      onPress: () => setFirstValue(Math.min(nextValue, maxFirstValue)),
    });
  }
  const rows = [keys.slice(0, keys.length / 2), keys.slice(keys.length / 2)];

  return (
    <View role="group" aria-label={isTiebreak ? 'Points' : 'Games'} style={styles.keypad}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap={isTiebreak ? 'xs' : 'sm'}>
          {row.map(({ label, onPress }) => (
            <Touchable key={label} aria-label={label} onPress={onPress} style={styles.key}>
              <Text
                variant="title"
                weight="semibold"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { gap: spacing.sm },
  key: {
    flex: 1,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
