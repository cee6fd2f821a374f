import type { MessageResponse, ThreadResponse } from '@/api';

import { buildMessagePage, buildThread, buildThreadList } from './builders/chat';
import { buildGroupList } from './builders/groups';
import { FakeServer } from './FakeServer';

/** Returns a server on which the group thread of group 1 holds `messages`. */
export function createChatServer(
  messages: MessageResponse[] = [],
  threadOverrides: Partial<ThreadResponse> = {},
): FakeServer {
  const thread = buildThread({ lastMessage: messages.at(-1) ?? null, ...threadOverrides });
  return new FakeServer()
    .setReply('GET /groups', buildGroupList())
    .setReply('GET /groups/1/threads', buildThreadList([thread]))
    .setReply('GET /threads/1/messages', buildMessagePage(messages))
    .setReply('PUT /threads/1/read-marker', null);
}
