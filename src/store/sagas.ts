import type { SagaIterator } from 'redux-saga';
import { all, fork } from 'redux-saga/effects';

import { watchChat } from './chat/saga';
import { watchConnectivity } from './connectivitySaga';
import { watchMemberships } from './membershipSaga';
import { drainOutbox } from './outbox/saga';
import { watchPrefetch } from './prefetchSaga';
import { watchPushRegistration } from './pushSaga';
import { watchSession } from './sessionSaga';
import { watchSocket } from './socketSaga';
import type { SagaDependencies } from './types';

export function* runSagas(dependencies: SagaDependencies): SagaIterator {
  yield all([
    fork(watchConnectivity),
    fork(watchSession, dependencies),
    fork(watchMemberships, dependencies),
    fork(watchSocket, dependencies),
    fork(watchChat, dependencies),
    fork(watchPrefetch, dependencies),
    fork(drainOutbox, dependencies),
    fork(watchPushRegistration, dependencies),
  ]);
}
