import { generatedApi, type NotificationPage } from './generated';
import { type Cursor, cursorPagingOptions } from './paging';

export const { useListNotificationPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
    }),
  }),
});
