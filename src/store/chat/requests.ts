import { nanoid } from '@reduxjs/toolkit';

import { api, type MessageResponse, type SendMessageRequest } from '@/api';

import { selectUser } from '../session';
import type { AppThunk } from '../types';
import type { PageQuery, ThreadKey } from './history';
import { messageReceived, pageLoaded } from './slice';

type StoreAction = ReturnType<typeof messageReceived | typeof pageLoaded>;

/** Drops a `reply` that arrives after its user has signed out. */
function storeReply<Reply>(
  reply: Promise<Reply>,
  createAction: (reply: Reply) => StoreAction,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    const action = createAction(await reply);
    if (selectUser(getState())?.id === userId) dispatch(action);
  };
}

export function loadPage(key: ThreadKey, query: PageQuery): AppThunk<Promise<void>> {
  const args = { threadId: key.threadId, ...query };
  return (dispatch) => {
    const reply = dispatch(api.endpoints.listMessages.initiate(args, { track: false })).unwrap();
    return dispatch(storeReply(reply, (page) => pageLoaded({ ...key, query, page })));
  };
}

function deliverMessage(
  threadId: number,
  sendMessageRequest: SendMessageRequest,
): AppThunk<Promise<MessageResponse>> {
  return async (dispatch, _getState, { socketClient }) => {
    if (!socketClient.isReady) {
      const args = { threadId, sendMessageRequest };
      return dispatch(api.endpoints.sendMessage.initiate(args, { track: false })).unwrap();
    }
    const frame = { type: 'message:send', threadId, ...sendMessageRequest } as const;
    const { message } = await socketClient.sendRequest(frame);
    if (!message) throw new Error(`The ack of message:send ${frame.clientId} has no message`);
    return message;
  };
}

export function sendMessage(
  { groupId, threadId }: ThreadKey,
  request: SendMessageRequest,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    const reply = dispatch(deliverMessage(threadId, request));
    return dispatch(storeReply(reply, (message) => messageReceived({ groupId, message })));
  };
}

export function reportMessage(messageId: number, reason: string): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { socketClient }) => {
    if (!socketClient.isReady) {
      const args = { messageId, reportRequest: { reason } };
      return dispatch(api.endpoints.reportMessage.initiate(args, { track: false })).unwrap();
    }
    const clientId = nanoid();
    return socketClient.sendRequest({ type: 'message:report', clientId, messageId, reason });
  };
}
