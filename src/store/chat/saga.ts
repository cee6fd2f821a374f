import { isAnyOf } from '@reduxjs/toolkit';
import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, take, takeEvery, throttle } from 'redux-saga/effects';

import { api, type ListThreadsApiArg } from '@/api';

import { socketConnected } from '../connectivity';
import { groupOpened } from '../session';
import type { AppThunk, SagaDependencies } from '../types';
import { selectThreadList } from './selectors';
import { messageReceived, messagesRemoved, threadRead } from './slice';
import {
  catchUpThreads,
  refetchStaleThreadList,
  refetchThreadList,
  sendReadMarkers,
  updateGroupUnreadCount,
} from './sync';

const readMarkerIntervalMs = 3_000;

const { blockMember, listThreads, unblockUser } = api.endpoints;

const mayChangeThreadList = isAnyOf(
  socketConnected,
  groupOpened,
  api.util.resetApiState,
  blockMember.matchFulfilled,
  unblockUser.matchFulfilled,
);
const maySendReadMarkers = isAnyOf(threadRead, listThreads.matchFulfilled);

function handleNewMessage(groupId: number, threadId: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isListed = selectThreadList(getState(), groupId)?.items.some(({ id }) => id === threadId);
    if (!isListed) await dispatch(refetchThreadList(groupId));
    dispatch(updateGroupUnreadCount(groupId));
  };
}

/** Synchronizes thread lists, histories and read markers with the server, on any screen. */
export function* watchChat({ dispatch }: SagaDependencies): SagaIterator {
  yield takeEvery(mayChangeThreadList, () => dispatch(refetchStaleThreadList()));
  yield takeEvery(messagesRemoved, ({ payload }) => dispatch(refetchThreadList(payload.groupId)));
  yield takeEvery(messageReceived, ({ payload: { groupId, message } }) =>
    dispatch(handleNewMessage(groupId, message.threadId)),
  );
  yield takeEvery(threadRead, ({ payload }) => dispatch(updateGroupUnreadCount(payload.groupId)));
  yield throttle(readMarkerIntervalMs, maySendReadMarkers, () => dispatch(sendReadMarkers()));

  // One catch-up at a time, so that two of them never request the same page.
  const loadedLists = yield actionChannel(listThreads.matchFulfilled, buffers.expanding());
  while (true) {
    const { groupId }: ListThreadsApiArg = (yield take(loadedLists)).meta.arg.originalArgs;
    yield call(() => dispatch(catchUpThreads(groupId)));
  }
}
