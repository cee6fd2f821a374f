import { type ReactNode, useReducer, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { EventHeader, PublishedCourt } from '@/api';
import { Button, Screen, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectResultItem } from '@/store/outbox/results';
import { createStyles, gutter, spacing } from '@/theme';
import { getCourtSides, getMemberSide } from '@/utils/matchSides';
import { AppHeader } from '@/widgets/AppHeader';
import { DiscardPrompt } from '@/widgets/DiscardPrompt';
import type { ScoreAction } from '@/widgets/scoreAccess';

import { EventHeading } from '../EventHeading';
import { EntryNotice } from './EntryNotice';
import { createEntryState, reduceEntry } from './entryReducer';
import { evaluateEntry } from './evaluateEntry';
import { EvaluationBanner } from './EvaluationBanner';
import { Keypad } from './Keypad';
import { OutcomePicker } from './OutcomePicker';
import { ScoreGrid } from './ScoreGrid';
import { useScoreSubmission } from './useScoreSubmission';

/** Below this window height, the heading and the hint give their space to the grid. */
const minRegularHeight = 740;

const submitTexts = {
  button: 'Submit score',
  hint: 'A captain approves the score before it counts.',
};
const actionTexts = {
  enter: { title: 'Enter score', ...submitTexts },
  replace: { title: 'Edit score', ...submitTexts },
  correct: {
    title: 'Edit score',
    button: 'Correct and approve',
    hint: 'The standings update straight away.',
  },
};

interface ScoreFormProps {
  event: EventHeader;
  court: PublishedCourt;
  action: ScoreAction;
}

export function ScoreForm({ event, court, action }: ScoreFormProps): ReactNode {
  const styles = useStyles();
  const { myMemberId } = useGroup();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < minRegularHeight;
  const item = useAppSelector((state) => selectResultItem(state, court.id));
  const sides = getCourtSides(court);
  const [initialEntry] = useState(() =>
    createEntryState(getMemberSide(sides, myMemberId), item?.command.request ?? court.result),
  );
  const [entry, dispatch] = useReducer(reduceEntry, initialEntry);
  const { status, submitScore, correctScore } = useScoreSubmission(event.id, court);
  const evaluation = evaluateEntry(entry);

  function handleSubmit(): void {
    if (evaluation.status !== 'valid') return;
    if (action === 'correct' && court.result) void correctScore(court.result.id, evaluation.score);
    else void submitScore(evaluation.score);
  }

  const { title, button, hint } = actionTexts[action];
  const { topSide, columns, cursor } = entry;
  const courtName = `Court ${court.courtNumber}`;
  const isTiebreak = columns[cursor.columnIndex]?.isTiebreak ?? false;
  const banner = <EvaluationBanner evaluation={evaluation} sides={sides} topSide={topSide} />;

  return (
    <Screen
      header={<AppHeader title={isCompact ? `${title} · ${courtName}` : title} />}
      footer={
        <Button
          label={button}
          disabled={evaluation.status !== 'valid'}
          loading={status !== 'editing'}
          onPress={handleSubmit}
        />
      }
    >
      <ScrollView contentContainerStyle={[styles.section, isCompact && styles.compactSection]}>
        {!isCompact && <EventHeading title={courtName} event={event} />}
        <EntryNotice
          refusalMessage={item?.refusalMessage}
          result={court.result}
          topSide={topSide}
        />
        <OutcomePicker sides={sides} entry={entry} dispatch={dispatch} />
        <ScoreGrid sides={sides} entry={entry} dispatch={dispatch} />
        {!isCompact && banner}
      </ScrollView>
      <View
        style={[
          styles.section,
          styles.keypadSection,
          isCompact && [styles.compactSection, styles.divided],
        ]}
      >
        {isCompact && banner}
        <Keypad
          key={isTiebreak ? 'points' : 'games'}
          isTiebreak={isTiebreak}
          onEnter={(value) => dispatch({ type: 'valueEntered', value })}
        />
        {!isCompact && (
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {hint}
          </Text>
        )}
      </View>
      <DiscardPrompt hasUnsavedChanges={status === 'editing' && columns !== initialEntry.columns} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.md, padding: gutter },
  keypadSection: { paddingTop: spacing.sm },
  compactSection: { gap: spacing.sm, paddingVertical: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
