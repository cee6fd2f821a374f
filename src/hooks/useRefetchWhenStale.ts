import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { selectIsRequestFresh } from '@/store/freshness';
import { useAppSelector } from '@/store/hooks';

/**
 * Merges a burst of changes into one request. It also lets a parent's query hook subscribe first:
 * the effects of children run earlier, and until then `refetch` throws.
 */
const refetchDelayMs = 20;

export interface RefetchableQuery {
  requestId?: string;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Refetches `query` when its screen has the focus and the server's data may have changed. */
export function useRefetchWhenStale({ requestId, isFetching, refetch }: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const shouldRefetch = useAppSelector(
    (state) =>
      isFocused &&
      !isFetching &&
      requestId !== undefined &&
      !selectIsRequestFresh(state, requestId),
  );

  useEffect(() => {
    if (!shouldRefetch) return;
    const timer = setTimeout(refetch, refetchDelayMs);
    return () => clearTimeout(timer);
  }, [shouldRefetch, requestId, refetch]);
}
