import { lazy, type ReactNode, Suspense } from 'react';

import type { MapViewProps } from '@/services/map';

import { BrowserMapView } from './BrowserMapView';

// react-native-maps throws when a browser evaluates it, so the import waits for the first render.
const LazyMapView = lazy(async () => {
  const { getMapView } = await import('@/services/native/MapView');
  return { default: getMapView() ?? BrowserMapView };
});

/** The real map on a phone that can show it, and the drawn one otherwise. */
export function DeviceMapView(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}
