import { api } from '@/api';

import { selectIsRequestFresh } from '../freshness';
import { selectLastGroupId } from '../session';
import type { AppThunk } from '../types';
import { loadPage } from './requests';
import { compareThreads, selectThreadList, selectUnreadCount } from './selectors';
import { selectHistories, selectHistory } from './slice';

/** This many of a group's threads are downloaded for offline use without being opened. */
const prefetchedThreadCount = 10;

/** A failed or aborted request rejects with a plain object, and the next refresh repeats it. */
function ignoreRequestFailure(error: unknown): void {
  if (error instanceof Error) throw error;
}

export function refetchThreadList(groupId: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A request in flight may predate the change, and RTK Query would return its reply.
    await dispatch(api.util.getRunningQueryThunk('listThreads', { groupId }));
    const options = { subscribe: false, forceRefetch: true };
    await dispatch(api.endpoints.listThreads.initiate({ groupId }, options));
  };
}

export function refetchStaleThreadList(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const groupId = selectLastGroupId(getState());
    if (!groupId) return;
    const { requestId } = api.endpoints.listThreads.select({ groupId })(getState());
    if (!selectIsRequestFresh(getState(), requestId)) await dispatch(refetchThreadList(groupId));
  };
}

/** Fetches the messages and removals that the thread list of `groupId` shows to be missing. */
export function catchUpThreads(groupId: number): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const threads = [...(selectThreadList(getState(), groupId)?.items ?? [])].sort(compareThreads);
    const requests = threads.map(({ id: threadId, lastSequence }, index) => {
      const afterSequence = selectHistory(getState(), threadId)?.syncedSequence ?? undefined;
      const isCached = afterSequence !== undefined || index < prefetchedThreadCount;
      if (!isCached || lastSequence <= (afterSequence ?? 0)) return null;
      return dispatch(loadPage({ groupId, threadId }, { afterSequence })).catch(
        ignoreRequestFailure,
      );
    });
    return Promise.all(requests);
  };
}

export function sendReadMarkers(): AppThunk {
  return (dispatch, getState) => {
    for (const history of Object.values(selectHistories(getState()))) {
      const { threadId, readSequence: sequence, sentReadSequence } = history;
      if (sequence <= sentReadSequence) continue;
      const args = { threadId, readMarkerRequest: { sequence } };
      void dispatch(api.endpoints.markThreadRead.initiate(args, { track: false }));
    }
  };
}

/** Keeps the unread dot of the group list current without a request. */
export function updateGroupUnreadCount(groupId: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      api.util.updateQueryData('listGroups', undefined, ({ items }) => {
        const group = items.find(({ id }) => id === groupId);
        if (group) group.unreadCount = selectUnreadCount(state, group);
      }),
    );
  };
}
