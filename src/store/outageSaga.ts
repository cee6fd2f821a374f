import { isRejectedWithValue } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { delay, put, select, take } from 'redux-saga/effects';

import { selectHasNetwork, selectIsOffline } from './connectivity';
import { serverDataChanged } from './freshness';
import type { RootState } from './types';

const retryIntervalMs = 15_000;

function selectShouldRetry(state: RootState): boolean {
  return selectHasNetwork(state) && selectIsOffline(state);
}

/**
 * Makes the focused screen refetch until the server replies. A request can fail while the network
 * and the socket stay connected, and then no other event would end the offline state.
 */
export function* refetchDuringOutage(): SagaIterator {
  while (true) {
    yield take(isRejectedWithValue());
    yield delay(retryIntervalMs);
    if (yield select(selectShouldRetry)) yield put(serverDataChanged());
  }
}
