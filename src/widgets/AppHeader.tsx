import type { ComponentProps, ReactNode } from 'react';

import { OfflineBanner, ScreenHeader } from '@/components';
import { selectIsOffline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

function selectLastFetchTime(state: RootState): number | undefined {
  const fetchTimes = Object.values(state.api.queries).flatMap(
    (entry) => entry?.fulfilledTimeStamp ?? [],
  );
  return fetchTimes.length > 0 ? Math.max(...fetchTimes) : undefined;
}

function LastUpdateBanner(): ReactNode {
  return <OfflineBanner lastUpdatedAt={useAppSelector(selectLastFetchTime)} />;
}

/** The header of every signed-in screen, with the offline banner below it. */
export function AppHeader(props: ComponentProps<typeof ScreenHeader>): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <ScreenHeader {...props} />
      {isOffline && <LastUpdateBanner />}
    </>
  );
}
