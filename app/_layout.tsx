import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

export default function RootLayout(): ReactNode {
  return (
    // A host inside the router lets sheet content call useRouter.
    <Portal.Host>
      <Stack screenOptions={{ headerShown: false }} />
    </Portal.Host>
  );
}
