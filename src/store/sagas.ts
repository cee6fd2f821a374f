import type { SagaIterator } from 'redux-saga';
import { all, fork } from 'redux-saga/effects';

import { watchConnectivity } from './connectivitySaga';
import { watchMemberships } from './membershipSaga';
import { drainOutbox } from './outbox/saga';
import { watchPushRegistration } from './pushSaga';
import { watchSession } from './sessionSaga';
import type { SagaDependencies } from './types';

export function* runSagas(dependencies: SagaDependencies): SagaIterator {
  yield all([
    fork(watchConnectivity),
    fork(watchSession, dependencies),
    fork(watchMemberships, dependencies),
    fork(drainOutbox, dependencies),
    fork(watchPushRegistration, dependencies),
  ]);
}
