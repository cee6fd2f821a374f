/** Null requests the first page, and as `nextCursor` marks the last. */
export type Cursor = number | null;

/** The `infiniteQueryOptions` of a paged list. The generator emits no infinite queries. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor => lastPage.nextCursor,
};
