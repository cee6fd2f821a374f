import type { Dispatch, ReactNode } from 'react';

import { ChipGroup, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { getSidePlayers, listPlayerNames, type MatchSides } from '@/utils/matchSides';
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
  const sideOptions = [entry.topSide, getOpposingSide(entry.topSide)].map((side) => ({
    value: side,
    label: listPlayerNames(getSidePlayers(sides, side), myMemberId).join(' & '),
  }));
  return (
    <>
      <ChipGroup
        label="How the match ended"
        options={outcomeOptions}
        value={entry.outcome}
        onChange={(outcome) => dispatch({ type: 'outcomeSelected', outcome })}
      />
      {entry.outcome !== 'completed' && (
        <Row wrap>
          <Text variant="bodySmall" weight="semibold">
            {sideQuestions[entry.outcome]}
          </Text>
          <ChipGroup
            label={sideQuestions[entry.outcome]}
            options={sideOptions}
            value={entry.forfeitingSide}
            onChange={(side) => dispatch({ type: 'forfeitingSideSelected', side })}
          />
        </Row>
      )}
    </>
  );
}
