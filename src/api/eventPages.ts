import { type EventPage, generatedApi, type ListGroupEventsApiArg } from './generated';
import { type Cursor, cursorPagingOptions } from './paging';

export const eventPagesApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listEventPages: build.infiniteQuery<EventPage, Omit<ListGroupEventsApiArg, 'cursor'>, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: { groupId, period }, pageParam: cursor }) => ({
        url: `/groups/${groupId}/events`,
        params: { period, cursor },
      }),
    }),
  }),
});

export const { useListEventPagesInfiniteQuery } = eventPagesApi;
