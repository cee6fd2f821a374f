import type { MessagePage, MessageResponse } from '@/api';

export interface ThreadKey {
  groupId: number;
  threadId: number;
}

/** What this phone holds of one thread. */
export interface ThreadHistory extends ThreadKey {
  /** In ascending order of `sequence`. */
  messages: MessageResponse[];
  /** Loads the page before `messages`. Null at the start of the thread. */
  olderCursor: number | null;
  /** Every change up to this sequence number is applied. Null until a page has loaded. */
  syncedSequence: number | null;
  /** Keeps a late reply from restoring a message that was removed in the meantime. */
  removedIds: number[];
  readSequence: number;
  /** The last `readSequence` that the server confirmed. */
  sentReadSequence: number;
  draft: string;
}

/** Selects an older page, the changes since a sequence number or, if empty, the latest page. */
export interface PageQuery {
  cursor?: number;
  afterSequence?: number;
}

export function createHistory({ groupId, threadId }: ThreadKey): ThreadHistory {
  return {
    groupId,
    threadId,
    messages: [],
    olderCursor: null,
    syncedSequence: null,
    removedIds: [],
    readSequence: 0,
    sentReadSequence: 0,
    draft: '',
  };
}

export function insertMessages(history: ThreadHistory, messages: MessageResponse[]): void {
  const byId = new Map([...history.messages, ...messages].map((message) => [message.id, message]));
  for (const id of history.removedIds) byId.delete(id);
  history.messages = [...byId.values()].sort((first, second) => first.sequence - second.sequence);
}

export function removeMessages(history: ThreadHistory, messageIds: number[]): void {
  history.removedIds = [...history.removedIds, ...messageIds];
  history.messages = history.messages.filter(({ id }) => !messageIds.includes(id));
}

/** Frames can arrive out of order. Stopping at a gap makes the next catch-up cover it. */
export function advanceSyncedSequence(history: ThreadHistory, sequence: number): void {
  if (history.syncedSequence === sequence - 1) history.syncedSequence = sequence;
}

export function applyPage(history: ThreadHistory, query: PageQuery, page: MessagePage): void {
  if (query.cursor === undefined) {
    // A catch-up with a next page does not reach back to the held messages.
    const replacesHistory = query.afterSequence === undefined || page.nextCursor !== null;
    if (replacesHistory) {
      history.messages = history.messages.filter(({ sequence }) => sequence > page.lastSequence);
      history.olderCursor = page.nextCursor;
    }
    history.syncedSequence = page.lastSequence;
  } else {
    const wasHistoryReplaced = query.cursor !== history.olderCursor;
    if (wasHistoryReplaced) return;
    history.olderCursor = page.nextCursor;
  }
  removeMessages(history, page.removedIds);
  insertMessages(history, page.items);
}
