import type { ReactNode } from 'react';

import { Text, Touchable } from '@/components';
import { createStyles, maxFontScale, minTouchTarget, radii } from '@/theme';
import { type CourtSide, getWinningSide } from '@/utils/scores';

import { type Column, isColumnComplete } from './entryReducer';

/** Shared by the cells and their column headers, which shrink together on a narrow screen. */
export const columnLayout = { flexBasis: 52, flexShrink: 1, minWidth: 0 } as const;

interface ScoreCellProps {
  label: string;
  column: Column;
  side: CourtSide;
  isSelected: boolean;
  onSelect: () => void;
}

export function ScoreCell({
  label,
  column,
  side,
  isSelected,
  onSelect,
}: ScoreCellProps): ReactNode {
  const styles = useStyles();
  const value = column[side];
  const isWon = isColumnComplete(column) && getWinningSide([column]) === side;
  const unselectedColor = isWon ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${value ?? 'empty'}`}
      onPress={onSelect}
      style={[styles.cell, isWon && styles.won, isSelected && styles.selected]}
    >
      <Text
        variant={column.isTiebreak ? 'heading' : 'headline'}
        color={isSelected ? 'onSurface' : unselectedColor}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {value ?? ''}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    ...columnLayout,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  won: { backgroundColor: colors.primaryContainer },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
