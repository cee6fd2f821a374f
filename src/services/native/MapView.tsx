import Constants from 'expo-constants';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import type { MapViewProps } from '../map';

const loadTimeoutMs = 15_000;
const spanDegrees = 0.006;

function MapView({ latitude, longitude, onError }: MapViewProps): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportTimeout = useEffectEvent(onError);

  // The library has no error event.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportTimeout(), loadTimeoutMs);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <NativeMapView
      liteMode
      toolbarEnabled={false}
      region={{ latitude, longitude, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
      // Only Google Maps reports that its tiles have loaded.
      onMapLoaded={() => setIsLoaded(true)}
      onMapReady={Platform.OS === 'ios' ? () => setIsLoaded(true) : undefined}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={{ latitude, longitude }} />
    </NativeMapView>
  );
}

/** Returns null in an Android build without a Google Maps key, where a map crashes natively. */
export function getMapView(): ComponentType<MapViewProps> | null {
  const hasAndroidKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'android' && !hasAndroidKey ? null : MapView;
}
