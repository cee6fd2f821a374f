import type { ReactNode } from 'react';

import { getErrorMessage, isRefusal } from '@/api';
import { ErrorState } from '@/components';
import { type RefetchableQuery, useRefetchWhenStale } from '@/hooks/useRefetchWhenStale';

export interface ScreenQuery<Data> extends RefetchableQuery {
  currentData?: Data;
  error?: unknown;
}

interface QueryContentProps<Data> {
  query: ScreenQuery<Data>;
  /** Shown only while nothing is cached. */
  skeleton: ReactNode;
  /** Wraps the skeleton and the error, for content that brings its own screen layout. */
  renderFallback?: (fallback: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query` from the cache, keeps it fresh, and covers loading and errors. */
export function QueryContent<Data>({
  query,
  skeleton,
  renderFallback = (fallback) => fallback,
  children,
}: QueryContentProps<Data>): ReactNode {
  useRefetchWhenStale(query);
  const { currentData, error, isFetching, refetch } = query;

  // Cached data outlasts an outage, but not a refusal: it may be deleted or no longer the user's.
  if (currentData !== undefined && !isRefusal(error)) return children(currentData);
  return renderFallback(
    error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} retrying={isFetching} />
    ) : (
      skeleton
    ),
  );
}
