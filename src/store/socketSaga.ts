import { type Action, createAction } from '@reduxjs/toolkit';
import { buffers, END, type EventChannel, eventChannel, type SagaIterator } from 'redux-saga';
import { call, delay, put, race, select, take, takeMaybe, throttle } from 'redux-saga/effects';

import type { ServerFrame, SocketClient } from '@/api';
import { computeBackoffMs } from '@/utils/backoff';

import { messageReceived, messagesRemoved } from './chat/slice';
import {
  networkChanged,
  selectHasNetwork,
  selectIsInForeground,
  socketConnected,
} from './connectivity';
import { serverDataChanged } from './freshness';
import { selectToken, selectUser, tokenRejected } from './session';
import type { RootState, SagaDependencies } from './types';

/** A burst of changes, such as the answers to an invitation, refreshes screens at this rate. */
const refreshIntervalMs = 1_000;

const groupChanged = createAction('socket/groupChanged');

/** Null while no socket should be open. The server sends pushes only to a user without one. */
function selectSocketToken(state: RootState): string | null {
  const shouldConnect =
    selectUser(state)?.emailVerified && selectHasNetwork(state) && selectIsInForeground(state);
  return shouldConnect ? selectToken(state) : null;
}

function convertToAction(frame: ServerFrame): Action | null {
  switch (frame.type) {
    case 'ready':
      return socketConnected();
    case 'group:changed':
      return groupChanged();
    case 'message:new':
      return messageReceived(frame);
    case 'message:removed':
      return messagesRemoved(frame);
    case 'error':
      return frame.status === 401 ? tokenRejected() : null;
    default:
      return null;
  }
}

function createFrameChannel(socketClient: SocketClient, token: string): EventChannel<ServerFrame> {
  return eventChannel<ServerFrame>((emit) => {
    socketClient.connect(token, { onFrame: emit, onDisconnect: () => emit(END) });
    return () => socketClient.disconnect();
  }, buffers.expanding());
}

/** Runs until the connection drops, and returns whether the server had accepted it. */
function* dispatchFrames(socketClient: SocketClient, token: string): SagaIterator<boolean> {
  const channel = createFrameChannel(socketClient, token);
  let wasAccepted = false;
  try {
    while (true) {
      const frame: ServerFrame | END = yield takeMaybe(channel);
      if (frame.type === END.type) return wasAccepted;
      wasAccepted ||= frame.type === 'ready';
      const action = convertToAction(frame);
      if (action) yield put(action);
    }
  } finally {
    channel.close();
  }
}

function* connectWithBackoff(socketClient: SocketClient, token: string): SagaIterator {
  let failureCount = 0;
  while (true) {
    const wasAccepted: boolean = yield call(dispatchFrames, socketClient, token);
    failureCount = wasAccepted ? 1 : failureCount + 1;
    yield delay(computeBackoffMs(failureCount));
  }
}

function* waitForTokenChange(token: string | null): SagaIterator {
  while ((yield select(selectSocketToken)) === token) yield take('*');
}

/** Keeps the socket open while the app is in use, and refreshes screens when league data changes. */
export function* watchSocket({ socketClient, dispatch }: SagaDependencies): SagaIterator {
  yield throttle(refreshIntervalMs, [socketConnected.type, groupChanged.type], () =>
    dispatch(serverDataChanged()),
  );
  while (true) {
    const token: string | null = yield select(selectSocketToken);
    if (!token) {
      yield call(waitForTokenChange, token);
      continue;
    }
    yield race([
      call(waitForTokenChange, token),
      // After a switch between Wi-Fi and mobile data, the old socket can stay open without traffic.
      take(networkChanged),
      call(connectWithBackoff, socketClient, token),
    ]);
  }
}
