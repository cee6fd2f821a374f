import type { FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { Button, Spinner, useRefreshControl } from '@/components';
import { spacing } from '@/theme';

export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

type PagingProps = Pick<
  FlashListProps<unknown>,
  'refreshControl' | 'onEndReached' | 'ListFooterComponent'
>;

/** Returns the FlashList props that refresh an infinite `query` and load its next page. */
export function usePagingProps(query: PagedQuery): PagingProps {
  const { hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const refreshControl = useRefreshControl(refetch);
  if (!hasNextPage) return { refreshControl };
  return {
    refreshControl,
    onEndReached: () => fetchNextPage(),
    // The button covers a failed request, and an end that was reached during a refetch.
    ListFooterComponent: (
      <View style={{ padding: spacing.md }}>
        {isFetching ? (
          <Spinner />
        ) : (
          <Button label="Show more" variant="text" compact onPress={fetchNextPage} />
        )}
      </View>
    ),
  };
}
