import type { Dispatch, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, ChipGroup, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { spacing } from '@/theme';
import { getSidePlayers, listPlayerNames, type MatchSides } from '@/utils/matchSides';
import { getFirstName } from '@/utils/names';
import { getOpposingSide } from '@/utils/scores';

import type { EntryAction, EntryState } from './entryReducer';

const outcomeOptions = [
  { value: 'completed', label: 'Played' },
  { value: 'retired', label: 'Retired' },
  { value: 'walkover', label: 'Walkover' },
] as const;

const sideQuestions = { retired: 'Who retired?', walkover: 'Who didn’t play?' };

interface OutcomePickerProps {
  sides: MatchSides;
  entry: EntryState;
  dispatch: Dispatch<EntryAction>;
}

export function OutcomePicker({ sides, entry, dispatch }: OutcomePickerProps): ReactNode {
  const { myMemberId } = useGroup();
  return (
    <>
      <ChipGroup
        label="How the match ended"
        options={outcomeOptions}
        value={entry.outcome}
        onChange={(outcome) => dispatch({ type: 'outcomeSelected', outcome })}
      />
      {entry.outcome !== 'completed' && (
        <View
          role="radiogroup"
          aria-label={sideQuestions[entry.outcome]}
          style={{ gap: spacing.xs }}
        >
          <Text variant="caption" weight="semibold" color="onSurfaceVariant">
            {sideQuestions[entry.outcome]}
          </Text>
          <ButtonRow>
            {[entry.topSide, getOpposingSide(entry.topSide)].map((side) => (
              <Button
                key={side}
                label={listPlayerNames(getSidePlayers(sides, side), myMemberId, getFirstName).join(
                  ' & ',
                )}
                variant={side === entry.forfeitingSide ? 'primary' : 'neutral'}
                selected={side === entry.forfeitingSide}
                compact
                onPress={() => dispatch({ type: 'forfeitingSideSelected', side })}
              />
            ))}
          </ButtonRow>
        </View>
      )}
    </>
  );
}
