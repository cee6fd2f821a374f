import type { MessagePage, MessageResponse, ThreadList, ThreadResponse } from '@/api';

/** By default a message of thread 1 from another member, whose id is its `sequence`. */
export function buildMessage(
  sequence: number,
  overrides: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: sequence,
    threadId: 1,
    sequence,
    clientId: `client-${sequence}`,
    sender: { id: 2, displayName: 'Marco Bianchi' },
    text: `Message ${sequence}`,
    sentAt: '2027-01-09T10:00:00Z',
    ...overrides,
  };
}

export function buildMessagePage(
  items: MessageResponse[],
  overrides: Partial<MessagePage> = {},
): MessagePage {
  const lastSequence = items.at(-1)?.sequence ?? 0;
  return { items, nextCursor: null, removedIds: [], lastSequence, ...overrides };
}

export function buildThread(overrides: Partial<ThreadResponse> = {}): ThreadResponse {
  return {
    id: 1,
    type: 'group',
    otherMember: null,
    lastMessage: null,
    lastSequence: overrides.lastMessage?.sequence ?? 0,
    unreadCount: 0,
    isMuted: false,
    ...overrides,
  };
}

export function buildThreadList(
  items = [buildThread()],
  blockedMemberIds: number[] = [],
): ThreadList {
  return { items, blockedMemberIds };
}
