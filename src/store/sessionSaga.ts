import type { UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { SagaIterator } from 'redux-saga';
import { call, delay, fork, put, race, select, take } from 'redux-saga/effects';

import { api, type UserResponse } from '@/api';
import { revokeToken } from '@/api/revokeToken';
import { computeBackoffMs } from '@/utils/backoff';

import { networkChanged } from './connectivity';
import {
  confirmationApplied,
  selectToken,
  selectTokensToRevoke,
  selectUser,
  signedIn,
  signedOut,
  tokenRejected,
  tokenRevoked,
} from './session';
import type { SagaDependencies } from './types';

/** The server pushes to this device until `token` is revoked, so an offline sign-out retries. */
function* revokeTokenWithRetries(httpClient: AxiosInstance, token: string): SagaIterator {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const isRevoked: boolean = yield call(revokeToken, httpClient, token);
    if (isRevoked) break;
    yield race([delay(computeBackoffMs(attemptCount)), take(networkChanged.type)]);
  }
  yield put(tokenRevoked(token));
}

/** Applies each change of session to the cache, the crash reporter and the server. */
export function* watchSession({ services }: SagaDependencies): SagaIterator {
  yield put(confirmationApplied());
  const storedTokens: string[] = yield select(selectTokensToRevoke);
  for (const token of storedTokens) yield fork(revokeTokenWithRetries, services.httpClient, token);

  while (true) {
    const user: UserResponse | null = yield select(selectUser);
    const token: string | null = yield select(selectToken);
    services.crashReporter.setUserId(user && String(user.id));
    if (!user) yield put(api.util.resetApiState());

    const action: UnknownAction = yield take([signedIn.type, signedOut.type, tokenRejected.type]);
    if (token && signedOut.match(action)) {
      yield fork(revokeTokenWithRetries, services.httpClient, token);
    }
  }
}
