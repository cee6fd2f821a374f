import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { MessageResponse } from '@/api';
import type { MessageCommand, OutboxItem } from '@/store/outbox/types';
import type { Instant } from '@/utils/dates';

/** A longer pause between two messages of one sender starts a new run of bubbles. */
const maxRunGapMinutes = 5;

/** A stored `message`, or an `outboxItem` that the server has not accepted. */
interface BubbleContent {
  /** Stays the same when the server accepts the message. */
  key: string;
  senderId: number;
  text: string;
  sentAt: Instant;
  message?: MessageResponse;
  outboxItem?: OutboxItem;
}

export interface Bubble extends BubbleContent {
  isMine: boolean;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

function isSameRun(earlier?: BubbleContent, later?: BubbleContent): boolean {
  return (
    earlier !== undefined &&
    earlier.senderId === later?.senderId &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < maxRunGapMinutes
  );
}

export function buildBubbles(
  messages: MessageResponse[],
  outboxItems: OutboxItem<MessageCommand>[],
  myMemberId: number,
): Bubble[] {
  const stored = messages.map((message): BubbleContent => {
    const { sender, clientId, text, sentAt } = message;
    return { key: `${sender.id}:${clientId}`, senderId: sender.id, text, sentAt, message };
  });
  const unsent = outboxItems
    .map((outboxItem): BubbleContent => ({
      key: `${myMemberId}:${outboxItem.id}`,
      senderId: myMemberId,
      text: outboxItem.command.text,
      sentAt: outboxItem.createdAt,
      outboxItem,
    }))
    // After a lost reply, a message is both stored and still queued.
    .filter(({ key }) => stored.every((content) => content.key !== key));

  return [...stored, ...unsent].map((content, index, contents) => {
    const previous = contents[index - 1];
    return {
      ...content,
      isMine: content.senderId === myMemberId,
      startsDay: !previous || !isSameDay(previous.sentAt, content.sentAt),
      startsRun: !isSameRun(previous, content),
      endsRun: !isSameRun(content, contents[index + 1]),
    };
  });
}
