import { createTransform, type PersistConfig } from 'redux-persist';

import type { ThreadHistory } from './history';
import type { ChatState } from './slice';

/** Together about 1 MB at 3 bytes per UTF-16 code unit. Android cannot read an entry over 2 MB. */
const maxThreadCount = 20;
const maxMessagesLength = 16_000;

function trimHistory(history: ThreadHistory): ThreadHistory {
  let totalLength = 0;
  const lastEvictedIndex = history.messages.findLastIndex((message) => {
    totalLength += JSON.stringify(message).length;
    return totalLength > maxMessagesLength;
  });
  const lastEvicted = history.messages[lastEvictedIndex];
  return {
    ...history,
    messages: history.messages.slice(lastEvictedIndex + 1),
    olderCursor: lastEvicted ? lastEvicted.sequence + 1 : history.olderCursor,
    removedIds: [],
  };
}

/** Keeps the latest messages of the open group's threads, then of the most recently active ones. */
function selectHistoriesToPersist({ histories, openGroupId }: ChatState): ChatState['histories'] {
  const byPriority = Object.values(histories).sort(
    (first, second) =>
      Number(second.groupId === openGroupId) - Number(first.groupId === openGroupId) ||
      (second.messages.at(-1)?.id ?? 0) - (first.messages.at(-1)?.id ?? 0),
  );
  return Object.fromEntries(
    byPriority.slice(0, maxThreadCount).map((history) => [history.threadId, trimHistory(history)]),
  );
}

export const chatPersistOptions: Partial<PersistConfig<ChatState>> = {
  whitelist: ['histories'],
  transforms: [
    // Without its own whitelist, a transform also rewrites redux-persist's `_persist` key.
    createTransform((_histories, _key, state: ChatState) => selectHistoriesToPersist(state), null, {
      whitelist: ['histories'],
    }),
  ],
  throttle: 250,
};
