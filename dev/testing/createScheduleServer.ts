import type { EventSummary } from '@/api';

import type { FakeServer } from './FakeServer';
import { createServerWithGroup } from './renderApp';

/** Returns a server that lists the events of group 1 in `pages`. A cursor is a page index. */
export function createScheduleServer(...pages: EventSummary[][]): FakeServer {
  return createServerWithGroup().setHandler('GET /groups/1/events', ({ params }) => {
    const index = Number(params.cursor ?? 0);
    return {
      items: structuredClone(pages[index]),
      nextCursor: pages[index + 1] ? index + 1 : null,
    };
  });
}
