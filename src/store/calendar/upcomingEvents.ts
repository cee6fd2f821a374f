import { api, type EventPage, type EventSummary } from '@/api';

import type { AppThunk } from '../types';

/** Fetches every page of the upcoming events of `groupId`. Rejects with an ApiError. */
export function fetchUpcomingEvents(groupId: number): AppThunk<Promise<EventSummary[]>> {
  return async (dispatch) => {
    const events: EventSummary[] = [];
    let cursor: number | null = null;
    do {
      const page: EventPage = await dispatch(
        api.endpoints.listGroupEvents.initiate(
          { groupId, period: 'upcoming', cursor },
          { subscribe: false, forceRefetch: true },
        ),
      ).unwrap();
      events.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return events;
  };
}
