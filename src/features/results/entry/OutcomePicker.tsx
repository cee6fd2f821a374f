import { type Dispatch, type ReactNode, useState } from 'react';

import type { MatchOutcome } from '@/api';
import { BottomSheet, CheckboxRow, ChipGroup, ListCard, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { getSidePlayers, listPlayerNames, type MatchSides } from '@/utils/matchSides';
import { type CourtSide, getOpposingSide } from '@/utils/scores';

import type { EntryAction, EntryState } from './entryReducer';

const outcomeOptions = [
  { value: 'completed', label: 'Played' },
  { value: 'retired', label: 'Retired' },
  { value: 'walkover', label: 'Walkover' },
] as const;

const forfeitTexts = {
  retired: {
    title: 'Who retired?',
    message: 'The other side wins the match. We’ll fill in the games that weren’t played.',
  },
  walkover: {
    title: 'Who didn’t play?',
    message: 'The other side wins 6–0 6–0, unless you change the score.',
  },
};

interface OutcomePickerProps {
  sides: MatchSides;
  entry: EntryState;
  dispatch: Dispatch<EntryAction>;
}

/** A retirement or a walkover takes effect once its sheet has named the forfeiting side. */
export function OutcomePicker({ sides, entry, dispatch }: OutcomePickerProps): ReactNode {
  const { myMemberId } = useGroup();
  const [forfeit, setForfeit] = useState<keyof typeof forfeitTexts | null>(null);

  function selectOutcome(outcome: MatchOutcome, forfeitingSide: CourtSide | null): void {
    setForfeit(null);
    dispatch({ type: 'outcomeSelected', outcome, forfeitingSide });
  }

  function handleChange(outcome: MatchOutcome): void {
    if (outcome === 'completed') selectOutcome(outcome, null);
    else setForfeit(outcome);
  }

  return (
    <>
      <ChipGroup
        label="How the match ended"
        options={outcomeOptions}
        value={entry.outcome}
        onChange={handleChange}
      />
      <BottomSheet
        visible={forfeit !== null}
        title={forfeit ? forfeitTexts[forfeit].title : ''}
        onClose={() => setForfeit(null)}
      >
        {forfeit && (
          <>
            <Text color="onSurfaceVariant">{forfeitTexts[forfeit].message}</Text>
            <ListCard>
              {[entry.topSide, getOpposingSide(entry.topSide)].map((side) => (
                <CheckboxRow
                  key={side}
                  role="radio"
                  title={listPlayerNames(getSidePlayers(sides, side), myMemberId).join(' & ')}
                  value={entry.outcome === forfeit && entry.forfeitingSide === side}
                  onChange={() => selectOutcome(forfeit, side)}
                />
              ))}
            </ListCard>
          </>
        )}
      </BottomSheet>
    </>
  );
}
