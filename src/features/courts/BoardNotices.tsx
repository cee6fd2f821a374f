import type { ReactNode } from 'react';

import { Banner } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';

import { describeEmptyCourts, describePartialCourts, describeWithdrawals } from './boardLabels';
import { useEditor } from './EditorContext';
import {
  countAutoFilledSlots,
  countEmptyCourts,
  getPublishedBoard,
  isBoardPublished,
  listPartialCourts,
  listTrayPlayers,
  listWithdrawnPlayers,
  replaceWithdrawnPlayers,
} from './editorSelectors';

function PublicationBanner(): ReactNode {
  const { state, dispatch } = useEditor();
  const board = getPublishedBoard(state);
  if (!board) return null;
  if (isBoardPublished(state))
    return <Banner tone="success" message="Players can see these courts" />;
  return (
    <Banner
      icon="eye-off-outline"
      message="Changes not published"
      action={{ label: 'Revert', onPress: () => dispatch({ type: 'boardReplaced', board }) }}
    />
  );
}

function WithdrawalBanner(): ReactNode {
  const { state, dispatch } = useEditor();
  const players = listWithdrawnPlayers(state);
  if (players.length === 0) return null;
  return (
    <Banner
      tone="error"
      message={`${describeWithdrawals(players)}.`}
      action={{
        label: listTrayPlayers(state).length > 0 ? 'Replace' : 'Take off',
        onPress: () => dispatch({ type: 'boardReplaced', board: replaceWithdrawnPlayers(state) }),
      }}
    />
  );
}

function ShortageBanner(): ReactNode {
  const { state } = useEditor();
  const { event, hasStarted } = state.draft;
  const { callSubs, isCallingSubs } = useEventMessages(event.id);
  const partialCourts = listPartialCourts(state);
  const emptyCourtCount = hasStarted ? 0 : countEmptyCourts(state);
  if (partialCourts.length === 0 && emptyCourtCount === 0) return null;
  // Open slots are no shortage while the tray has players for them.
  if (countAutoFilledSlots(state) > 0) return null;
  return (
    <Banner
      tone="warning"
      message={
        partialCourts.length > 0
          ? describePartialCourts(partialCourts)
          : describeEmptyCourts(emptyCourtCount)
      }
      action={hasStarted || isCallingSubs ? undefined : { label: 'Call subs', onPress: callSubs }}
    />
  );
}

export function BoardNotices(): ReactNode {
  const { hasStarted, publishedCourts } = useEditor().state.draft;
  return (
    <>
      {hasStarted && !publishedCourts && (
        <Banner message="This event has started, so you can place anyone who played." />
      )}
      <PublicationBanner />
      <WithdrawalBanner />
      <ShortageBanner />
    </>
  );
}
