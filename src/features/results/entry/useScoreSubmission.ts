import { nanoid, type Store } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { type PublishedCourt, useCorrectResultMutation } from '@/api';
import { useToast } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGroup } from '@/hooks/useGroup';
import { serverDataChanged } from '@/store/freshness';
import { selectResultItem } from '@/store/outbox/results';
import { commandQueued, itemDiscarded } from '@/store/outbox/slice';
import type { OutboxItem } from '@/store/outbox/types';
import type { RootState } from '@/store/types';
import { playErrorHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import type { Score } from './entryReducer';

interface ScoreSubmission {
  status: 'editing' | 'submitting' | 'submitted';
  /** Sends `score` through the outbox, for a captain to approve. */
  submitScore: (score: Score) => Promise<void>;
  /** Replaces the result `resultId` with an approved `score`. Requires a connection. */
  correctScore: (resultId: number, score: Score) => Promise<void>;
}

/** Resolves with the outbox item of `assignmentId` once it is not in flight, if it still exists. */
function waitForAttempt(
  store: Store<RootState>,
  assignmentId: number,
): Promise<OutboxItem | undefined> {
  return new Promise((resolve) => {
    function checkItem(): void {
      const item = selectResultItem(store.getState(), assignmentId);
      if (item?.status === 'sending') return;
      unsubscribe();
      resolve(item);
    }
    const unsubscribe = store.subscribe(checkItem);
    checkItem();
  });
}

/** Closes the screen once the score is stored or queued. A refusal leaves it open. */
export function useScoreSubmission(eventId: number, court: PublishedCourt): ScoreSubmission {
  const store = useStore<RootState>();
  const groupId = useGroup().id;
  const showToast = useToast();
  const showError = useErrorToast();
  const [correctResult] = useCorrectResultMutation();
  const [status, setStatus] = useState<ScoreSubmission['status']>('editing');

  // An effect, because the discard prompt must be disabled before the navigation starts.
  useEffect(() => {
    if (status === 'submitted') navigateBack();
  }, [status]);

  async function submitScore(score: Score): Promise<void> {
    setStatus('submitting');
    const request = { ...score, assignmentId: court.id, sideA: court.sideA, sideB: court.sideB };
    store.dispatch(commandQueued({ kind: 'result', groupId, eventId, request }));
    const item = await waitForAttempt(store, court.id);
    if (item?.status === 'refused') {
      playErrorHaptic();
      setStatus('editing');
      return;
    }
    showToast(
      item ? 'Score saved. We’ll send it once you’re connected.' : 'Score sent for approval',
    );
    setStatus('submitted');
  }

  async function correctScore(resultId: number, score: Score): Promise<void> {
    setStatus('submitting');
    const scoreRequest = { ...score, clientId: nanoid() };
    const { error } = await correctResult({ resultId, scoreRequest });
    if (error) {
      // The next attempt must name the current result, which may be the outcome of this one.
      store.dispatch(serverDataChanged());
      showError(error);
      setStatus('editing');
      return;
    }
    const supersededItem = selectResultItem(store.getState(), court.id);
    if (supersededItem) store.dispatch(itemDiscarded(supersededItem.id));
    showToast('Score corrected and approved');
    setStatus('submitted');
  }

  return { status, submitScore, correctScore };
}
