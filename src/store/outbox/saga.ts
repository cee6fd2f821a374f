import type { SagaIterator } from 'redux-saga';
import { call, delay, put, race, select, take } from 'redux-saga/effects';

import { isRefusal } from '@/api';
import { computeBackoffMs } from '@/utils/backoff';

import {
  appForegrounded,
  networkChanged,
  selectHasNetwork,
  socketConnected,
} from '../connectivity';
import { serverDataChanged } from '../freshness';
import { selectToken, signedIn } from '../session';
import type { RootState, SagaDependencies } from '../types';
import { sendItem } from './sendItem';
import {
  attemptEnded,
  type AttemptOutcome,
  attemptStarted,
  commandQueued,
  itemDiscarded,
  itemRetried,
  selectNextItem,
} from './slice';
import type { OutboxItem } from './types';

/** The actions that start an attempt at once, also during a backoff delay. */
const sendTriggers = [
  commandQueued,
  itemRetried,
  itemDiscarded,
  networkChanged,
  appForegrounded,
  socketConnected,
  signedIn,
].map(({ type }) => type);

function selectSendableItem(state: RootState): OutboxItem | undefined {
  return selectToken(state) && selectHasNetwork(state) ? selectNextItem(state) : undefined;
}

async function attemptDelivery(
  { dispatch, services }: SagaDependencies,
  item: OutboxItem,
): Promise<AttemptOutcome> {
  try {
    await dispatch(sendItem(item));
    return { type: 'accepted' };
  } catch (error) {
    // A failed request rejects with a plain object, so an Error is a defect of the app.
    if (error instanceof Error) services.crashReporter.recordError(error);
    // After a 401 the item waits for the same user to sign in again.
    if (isRefusal(error) && error.status !== 401) {
      return { type: 'refused', message: error.message };
    }
    return { type: 'retryable' };
  }
}

/** An item is stored as `sending` if the app was killed during its request. */
function* requeueInterruptedItem(): SagaIterator {
  const item: OutboxItem | undefined = yield select(selectNextItem);
  if (item?.status !== 'sending') return;
  yield put(attemptEnded({ itemId: item.id, durationMs: 0, outcome: { type: 'retryable' } }));
}

/** Sends the queued items in order, one at a time, without a retry limit. */
export function* drainOutbox(dependencies: SagaDependencies): SagaIterator {
  yield call(requeueInterruptedItem);
  let failureCount = 0;
  while (true) {
    const item: OutboxItem | undefined = yield select(selectSendableItem);
    if (!item) {
      yield take(sendTriggers);
      continue;
    }

    yield put(attemptStarted(item.id));
    yield call(dependencies.flushStorage);
    const startedAt = Date.now();
    const outcome: AttemptOutcome = yield call(attemptDelivery, dependencies, item);
    yield put(attemptEnded({ itemId: item.id, durationMs: Date.now() - startedAt, outcome }));

    // A refusal usually means that the screen showed outdated data.
    if (outcome.type === 'refused') yield put(serverDataChanged());
    failureCount = outcome.type === 'retryable' ? failureCount + 1 : 0;
    if (failureCount > 0) yield race([delay(computeBackoffMs(failureCount)), take(sendTriggers)]);
  }
}
