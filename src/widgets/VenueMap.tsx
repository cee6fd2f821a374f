import { Component, type PropsWithChildren, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components';
import { useServices } from '@/services';
import { createStyles } from '@/theme';
import { type MapLocation, openInMaps } from '@/utils/maps';

class MapErrorBoundary extends Component<PropsWithChildren<{ onError: (error: Error) => void }>> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}

interface VenueMapProps {
  venue: MapLocation;
  style?: StyleProp<ViewStyle>;
}

/**
 * A map that opens the maps app when pressed. It renders nothing without coordinates or a working
 * map, so the caller always shows the address as well.
 */
export function VenueMap({ venue, style }: VenueMapProps): ReactNode {
  const styles = useStyles();
  const { MapView, crashReporter } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (!MapView || hasFailed || venue.lat === null || venue.lng === null) return null;

  return (
    <MapErrorBoundary onError={crashReporter.recordError}>
      <Touchable
        aria-label={`Map of ${venue.name}`}
        accessibilityHint="Opens your maps app"
        onPress={() => openInMaps(venue)}
        style={style}
      >
        <View aria-hidden style={styles.map}>
          <MapView latitude={venue.lat} longitude={venue.lng} onError={() => setHasFailed(true)} />
        </View>
      </Touchable>
    </MapErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 140, pointerEvents: 'none', backgroundColor: colors.surfaceVariant },
}));
