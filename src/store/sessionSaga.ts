import type { SagaIterator } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';

import { api, type UserResponse } from '@/api';

import { selectUser, signedIn, signedOut, tokenRejected } from './session';
import type { SagaDependencies } from './types';

/** Empties the cache whenever nobody is signed in, and tells the crash reporter who is. */
export function* watchSession({ services }: SagaDependencies): SagaIterator {
  while (true) {
    const user: UserResponse | null = yield select(selectUser);
    services.crashReporter.setUserId(user && String(user.id));
    if (!user) yield put(api.util.resetApiState());
    yield take([signedIn.type, signedOut.type, tokenRejected.type]);
  }
}
