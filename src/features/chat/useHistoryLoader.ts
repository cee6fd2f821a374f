import { useCallback, useEffect, useState } from 'react';

import type { PageQuery, ThreadKey } from '@/store/chat/history';
import { loadPage } from '@/store/chat/requests';
import { selectThreadList } from '@/store/chat/selectors';
import { selectHistory } from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export interface HistoryLoader {
  /** Whether any page has loaded, in this run of the app or an earlier one. */
  hasLoaded: boolean;
  hasOlderPage: boolean;
  isLoading: boolean;
  /** Why the last request failed. */
  error?: unknown;
  /** Loads the page before the held messages or, without any, the latest page. */
  loadMore: () => void;
}

/** Loads the latest page of a thread on mount, and older pages on demand. */
export function useHistoryLoader({ groupId, threadId }: ThreadKey): HistoryLoader {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<{ isLoading: boolean; error?: unknown }>({
    isLoading: true,
  });
  const cursor = useAppSelector(
    (state) => selectHistory(state, threadId)?.olderCursor ?? undefined,
  );
  const hasLoaded = useAppSelector(
    (state) => typeof selectHistory(state, threadId)?.syncedSequence === 'number',
  );
  const blockedCount = useAppSelector(
    (state) => selectThreadList(state, groupId)?.blockedMemberIds.length,
  );

  const requestPage = useCallback(
    (query: PageQuery) => {
      dispatch(loadPage({ groupId, threadId }, query)).then(
        () => setStatus({ isLoading: false }),
        (error: unknown) => setStatus({ isLoading: false, error }),
      );
    },
    [dispatch, groupId, threadId],
  );

  // Unlike a catch-up, a whole page also has changed names and the messages of unblocked senders.
  useEffect(() => requestPage({}), [requestPage, blockedCount]);

  function loadMore(): void {
    if (status.isLoading) return;
    setStatus({ isLoading: true });
    requestPage({ cursor });
  }

  return { ...status, hasLoaded, hasOlderPage: cursor !== undefined, loadMore };
}
