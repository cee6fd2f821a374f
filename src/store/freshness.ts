import {
  createAction,
  createSlice,
  isAnyOf,
  isPending,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '@/api';

import { appForegrounded, networkChanged, socketConnected } from './connectivity';

export const serverDataChanged = createAction('freshness/serverDataChanged');

/** These mutations make no query stale, because the chat slice holds their effect. */
const isChatRequestFulfilled = isAnyOf(
  api.endpoints.listMessages.matchFulfilled,
  api.endpoints.sendMessage.matchFulfilled,
  api.endpoints.markThreadRead.matchFulfilled,
);

function isWriteFulfilled(action: UnknownAction): boolean {
  return (
    action.type === `${api.reducerPath}/executeMutation/fulfilled` &&
    !isChatRequestFulfilled(action)
  );
}

function isNetworkRestored(action: UnknownAction): boolean {
  return networkChanged.match(action) && action.payload;
}

const initialState: { requestIds: string[] } = { requestIds: [] };

/**
 * Tracks the requests that started after the last known change on the server. Any other cache
 * entry is stale: it is still shown, and refetched once its screen has the focus.
 *
 * RTK Query's tag invalidation would delete the entries of closed screens, which offline use needs.
 */
export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(isPending, (state, action) => {
        state.requestIds.push(action.meta.requestId);
      })
      .addMatcher(isAnyOf(serverDataChanged, appForegrounded, socketConnected), () => initialState)
      .addMatcher(isWriteFulfilled, () => initialState)
      .addMatcher(isNetworkRestored, () => initialState);
  },
  selectors: {
    selectIsRequestFresh: (state, requestId: string | undefined) =>
      requestId !== undefined && state.requestIds.includes(requestId),
  },
});

export const { selectIsRequestFresh } = freshnessSlice.selectors;
