import type { MessageCommand, OutboxItem } from './types';

/** Whether `item` is an unsent or refused message of the thread `threadId`. */
export function isMessageItem(
  item: OutboxItem,
  threadId: number,
): item is OutboxItem<MessageCommand> {
  return item.command.kind === 'message' && item.command.threadId === threadId;
}
