import { createSelector } from '@reduxjs/toolkit';

import {
  api,
  type GroupListItem,
  type MessageResponse,
  type ThreadList,
  type ThreadResponse,
} from '@/api';

import type { RootState } from '../types';
import type { ThreadHistory } from './history';
import { selectHistories, selectHistory } from './slice';

export function selectThreadList(state: RootState, groupId: number): ThreadList | undefined {
  return api.endpoints.listThreads.select({ groupId })(state).data;
}

function omitBlocked(messages: MessageResponse[] = [], list?: ThreadList): MessageResponse[] {
  return messages.filter(({ sender }) => !list?.blockedMemberIds.includes(sender.id));
}

/** Updates the server's summary of `thread` with what was received and read after it was fetched. */
function overlayHistory(
  thread: ThreadResponse,
  { messages, readSequence }: Pick<ThreadHistory, 'messages' | 'readSequence'>,
  myMemberId: number,
): ThreadResponse {
  const laterMessages = messages.filter(({ sequence }) => sequence > thread.lastSequence);
  const laterUnread = laterMessages.filter(
    ({ sequence, sender }) => sequence > readSequence && sender.id !== myMemberId,
  );
  const isSummaryRead = readSequence >= (thread.lastMessage?.sequence ?? 0);
  return {
    ...thread,
    lastMessage: laterMessages.at(-1) ?? thread.lastMessage,
    unreadCount: (isSummaryRead ? 0 : thread.unreadCount) + laterUnread.length,
  };
}

export function compareThreads(first: ThreadResponse, second: ThreadResponse): number {
  return (
    Number(second.type === 'group') - Number(first.type === 'group') ||
    (second.lastMessage?.id ?? 0) - (first.lastMessage?.id ?? 0)
  );
}

/** The group thread, then the direct threads by their latest message. */
export const selectThreads = createSelector(
  [
    (state: RootState, group: GroupListItem) => selectThreadList(state, group.id),
    (_state: RootState, group: GroupListItem) => group.myMemberId,
    (state: RootState) => selectHistories(state),
  ],
  (list, myMemberId, histories) =>
    (list?.items ?? [])
      .map((thread) => {
        const { messages, readSequence = 0 } = histories[thread.id] ?? {};
        const history = { messages: omitBlocked(messages, list), readSequence };
        return overlayHistory(thread, history, myMemberId);
      })
      .sort(compareThreads),
);

export function selectUnreadCount(state: RootState, group: GroupListItem): number {
  return selectThreads(state, group)
    .filter(({ isMuted }) => !isMuted)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export const selectVisibleMessages = createSelector(
  [
    (state: RootState, _groupId: number, threadId: number) =>
      selectHistory(state, threadId)?.messages,
    selectThreadList,
  ],
  omitBlocked,
);
