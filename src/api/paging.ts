/** Null requests the first page, and as `nextCursor` marks the last. */
export type Cursor = number | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/** The `infiniteQueryOptions` of a paged list. The generator emits no infinite queries. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
