import { selectIsRequestFresh } from '@/store/freshness';
import { useAppSelector } from '@/store/hooks';

interface QueryStatus {
  requestId?: string;
  isSuccess: boolean;
  isFetching: boolean;
}

/** Whether the query's data was requested after the last known change on the server. */
export function useIsQueryCurrent({ requestId, isSuccess, isFetching }: QueryStatus): boolean {
  const isFresh = useAppSelector((state) => selectIsRequestFresh(state, requestId));
  return isFresh && isSuccess && !isFetching;
}
