import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, delay, put, race, select, take } from 'redux-saga/effects';

import { api, type DeviceResponse, isApiError, isRefusal, type UserResponse } from '@/api';
import type { PushPermission, PushToken } from '@/services/pushClient';
import { computeBackoffMs } from '@/utils/backoff';

import { appForegrounded, networkChanged } from './connectivity';
import { availabilityChecked, permissionChecked, promptAnswered, selectPushState } from './push';
import { selectToken, selectUser, signedIn, signedOut, tokenRejected } from './session';
import type { SagaDependencies } from './types';

/** Without a connection, iOS leaves a token request pending. */
const tokenTimeoutMs = 10_000;

const pushTokenChanged = createAction('push/tokenChanged');

const isSyncTrigger = isAnyOf(
  signedIn,
  signedOut,
  tokenRejected,
  api.endpoints.confirmEmail.matchFulfilled,
  appForegrounded,
  networkChanged,
  promptAnswered,
  pushTokenChanged,
);

/** Identifies a pair of session and push token that the server has received since the launch. */
type RegistrationKey = string | null;

function* registerDevice(
  { services, dispatch }: SagaDependencies,
  lastKey: RegistrationKey,
): SagaIterator<RegistrationKey> {
  const [deviceRequest]: [PushToken | null | undefined] = yield race([
    call(() => services.pushClient.getToken()),
    delay(tokenTimeoutMs),
  ]);
  if (!deviceRequest) {
    yield put(availabilityChecked(false));
    return null;
  }
  const key = `${yield select(selectToken)} ${deviceRequest.token}`;
  if (key === lastKey) return key;
  const request = api.endpoints.registerDevice.initiate({ deviceRequest }, { track: false });
  const { isPushAvailable }: DeviceResponse = yield call(() => dispatch(request).unwrap());
  yield put(availabilityChecked(isPushAvailable));
  return key;
}

function* unregisterDevice({ dispatch }: SagaDependencies): SagaIterator {
  const { mayBeRegistered }: ReturnType<typeof selectPushState> = yield select(selectPushState);
  const request = api.endpoints.unregisterDevice.initiate(undefined, { track: false });
  if (mayBeRegistered) yield call(() => dispatch(request).unwrap());
}

function* syncDevice(
  dependencies: SagaDependencies,
  lastKey: RegistrationKey,
): SagaIterator<RegistrationKey> {
  const { pushClient } = dependencies.services;
  const user: UserResponse | null = yield select(selectUser);
  if (!user?.emailVerified) {
    // The next user of this phone must neither read nor answer the previous user's pushes.
    yield call(() => pushClient.clearPushes());
    return null;
  }
  const permission: PushPermission = yield call(() => pushClient.getPermission());
  yield put(permissionChecked(permission));
  if (permission === 'granted') return yield call(registerDevice, dependencies, lastKey);
  yield call(unregisterDevice, dependencies);
  return null;
}

/** Keeps the device registered exactly while pushes are permitted. Otherwise the server emails. */
export function* watchPushRegistration(dependencies: SagaDependencies): SagaIterator {
  const { services, dispatch } = dependencies;
  const triggers = yield actionChannel(isSyncTrigger, buffers.sliding(1));
  const removeListener = services.pushClient.addTokenChangeListener(() =>
    dispatch(pushTokenChanged()),
  );
  let lastKey: RegistrationKey = null;
  let failureCount = 0;
  try {
    while (true) {
      try {
        lastKey = yield call(syncDevice, dependencies, lastKey);
        failureCount = 0;
      } catch (error) {
        if (error instanceof Error) services.crashReporter.recordError(error);
        lastKey = null;
        failureCount = isApiError(error) && !isRefusal(error) ? failureCount + 1 : 0;
      }
      if (failureCount === 0) yield take(triggers);
      else yield race([take(triggers), delay(computeBackoffMs(failureCount))]);
    }
  } finally {
    removeListener();
  }
}
