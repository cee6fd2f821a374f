import { type Action, isRejectedWithValue } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { put, select, take, takeEvery, takeLatest } from 'redux-saga/effects';

import { api, type GroupList, isApiError } from '@/api';

import { selectOutboxItems } from './outbox/slice';
import { membershipEnded, selectLastGroupId } from './session';
import type { AppThunk, RootState, SagaDependencies } from './types';

const { listGroups, joinGroup } = api.endpoints;
const selectGroupListEntry = listGroups.select();

/** A refused invite code has the same error code, but the user was not in that group. */
function isAccessLost(action: Action): boolean {
  if (joinGroup.matchRejected(action)) return false;
  return (
    isRejectedWithValue(action) &&
    isApiError(action.payload) &&
    action.payload.code === 'membership_removed'
  );
}

function selectStoredGroupIds(state: RootState): Set<number> {
  const groupIds = [
    ...(selectGroupListEntry(state).data?.items.map(({ id }) => id) ?? []),
    ...selectOutboxItems(state).map(({ command }) => command.groupId),
    selectLastGroupId(state),
  ];
  return new Set(groupIds.filter((groupId) => groupId !== null));
}

function* detectEndedMemberships(): SagaIterator {
  const endedGroupIds: Set<number> = yield select(selectStoredGroupIds);
  const { payload }: { payload: GroupList } = yield take(listGroups.matchFulfilled);
  for (const { id } of payload.items) endedGroupIds.delete(id);
  for (const groupId of endedGroupIds) yield put(membershipEnded(groupId));
}

/** Most entries do not name their group, so only the list of the other groups can stay. */
function purgeCache(groupId: number): AppThunk {
  return (dispatch, getState) => {
    const list = selectGroupListEntry(getState()).data;
    dispatch(api.util.resetApiState());
    if (!list) return;
    const value = { ...list, items: list.items.filter(({ id }) => id !== groupId) };
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'listGroups', arg: undefined, value }]));
  };
}

/** Deletes the stored data of a group once the user is no longer in it. */
export function* watchMemberships({ dispatch }: SagaDependencies): SagaIterator {
  yield takeEvery(isAccessLost, () =>
    dispatch(api.util.prefetch('listGroups', undefined, { force: true })),
  );
  yield takeLatest(listGroups.matchPending, detectEndedMemberships);
  yield takeEvery(membershipEnded.match, ({ payload }) => dispatch(purgeCache(payload)));
}
