import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { fontAssets } from '@/theme';

import { AppProviders } from './AppProviders';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app starts with the system font.
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const storePromise = createAppStore(services);
    void storePromise.then(setStore);
    // Android remounts the root when it recreates the activity, and two stores would both send.
    return () => void storePromise.then(({ sagaTask }) => sagaTask.cancel());
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
