import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { UiProvider } from '@/components';
import { type Services, ServicesContext } from '@/services';
import { fontAssets } from '@/theme';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <ExpoRoot context={routes} />
      </UiProvider>
    </ServicesContext>
  );
}
