import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type MessagePage, type MessageResponse, type MessagesRemovedFrame } from '@/api';

import { groupOpened, membershipEnded, signedIn, signedOut, tokenRejected } from '../session';
import {
  advanceSyncedSequence,
  applyPage,
  createHistory,
  insertMessages,
  type PageQuery,
  removeMessages,
  type ThreadHistory,
  type ThreadKey,
} from './history';

export interface ChatState {
  /** By thread id. */
  histories: Record<number, ThreadHistory>;
  /** Its threads are the last to be evicted from storage. */
  openGroupId: number | null;
}

type ThreadAction<Payload> = PayloadAction<ThreadKey & Payload>;

const initialState: ChatState = { histories: {}, openGroupId: null };

function getOrCreateHistory(state: ChatState, key: ThreadKey): ThreadHistory {
  return (state.histories[key.threadId] ??= createHistory(key));
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    pageLoaded(state, { payload }: ThreadAction<{ query: PageQuery; page: MessagePage }>) {
      applyPage(getOrCreateHistory(state, payload), payload.query, payload.page);
    },
    messageReceived(state, action: PayloadAction<{ groupId: number; message: MessageResponse }>) {
      const { groupId, message } = action.payload;
      const history = getOrCreateHistory(state, { groupId, threadId: message.threadId });
      insertMessages(history, [message]);
      advanceSyncedSequence(history, message.sequence);
    },
    messagesRemoved(state, { payload }: PayloadAction<MessagesRemovedFrame>) {
      const history = getOrCreateHistory(state, payload);
      removeMessages(history, payload.messageIds);
      advanceSyncedSequence(history, payload.sequence);
    },
    threadRead(state, { payload }: ThreadAction<{ sequence: number }>) {
      const history = getOrCreateHistory(state, payload);
      history.readSequence = Math.max(history.readSequence, payload.sequence);
    },
    draftChanged(state, { payload }: ThreadAction<{ draft: string }>) {
      getOrCreateHistory(state, payload).draft = payload.draft;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(groupOpened, (state, { payload }) => {
        state.openGroupId = payload;
      })
      .addCase(membershipEnded, (state, { payload }) => {
        for (const { groupId, threadId } of Object.values(state.histories)) {
          if (groupId === payload) delete state.histories[threadId];
        }
      })
      .addMatcher(api.endpoints.markThreadRead.matchFulfilled, (state, { meta }) => {
        const { threadId, readMarkerRequest } = meta.arg.originalArgs;
        const history = state.histories[threadId];
        if (history) history.sentReadSequence = readMarkerRequest.sequence;
      })
      .addMatcher(isAnyOf(signedIn, signedOut, tokenRejected), (state) => {
        state.histories = {};
      });
  },
  selectors: {
    selectHistories: (state) => state.histories,
    selectHistory: (state, threadId: number) => state.histories[threadId],
  },
});

export const { pageLoaded, messageReceived, messagesRemoved, threadRead, draftChanged } =
  chatSlice.actions;
export const { selectHistories, selectHistory } = chatSlice.selectors;
