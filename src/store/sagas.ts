import type { SagaIterator } from 'redux-saga';
import { call, fork } from 'redux-saga/effects';

import { watchCalendar } from './calendar/saga';
import { watchChat } from './chat/saga';
import { watchConnectivity } from './connectivitySaga';
import { watchMemberships } from './membershipSaga';
import { refetchDuringOutage } from './outageSaga';
import { drainOutbox } from './outbox/saga';
import { flushStorageInBackground } from './persistenceSaga';
import { watchPrefetch } from './prefetchSaga';
import { watchPushRegistration } from './pushSaga';
import { watchSession } from './sessionSaga';
import { watchSocket } from './socketSaga';
import type { SagaDependencies } from './types';

type Watcher = (dependencies: SagaDependencies) => SagaIterator;

const watchers: Watcher[] = [
  watchConnectivity,
  flushStorageInBackground,
  refetchDuringOutage,
  watchSession,
  watchMemberships,
  watchSocket,
  watchChat,
  watchPrefetch,
  drainOutbox,
  watchPushRegistration,
  watchCalendar,
];

/** Unlike `spawn`, this isolates a failure and still ends `watcher` with the root task. */
function* runWatcher(watcher: Watcher, dependencies: SagaDependencies): SagaIterator {
  try {
    yield call(watcher, dependencies);
  } catch (error) {
    const reportedError =
      error instanceof Error ? error : new Error(`${watcher.name} failed`, { cause: error });
    dependencies.services.crashReporter.recordError(reportedError);
  }
}

export function* runSagas(dependencies: SagaDependencies): SagaIterator {
  for (const watcher of watchers) yield fork(runWatcher, watcher, dependencies);
}
