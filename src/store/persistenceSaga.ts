import type { SagaIterator } from 'redux-saga';
import { takeEvery } from 'redux-saga/effects';

import { appBackgrounded } from './connectivity';
import type { SagaDependencies } from './types';

/** redux-persist writes on a timer, and timers stop in the background, where the app can be killed. */
export function* flushStorageInBackground({ flushStorage }: SagaDependencies): SagaIterator {
  yield takeEvery(appBackgrounded, flushStorage);
}
