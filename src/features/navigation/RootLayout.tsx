import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { RemovalNoticeSheet } from './RemovalNoticeSheet';

export function RootLayout(): ReactNode {
  const user = useAppSelector(selectUser);
  return (
    // A host inside the router lets sheet content use the router's hooks.
    <SheetHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={user === null} redirectTo="index">
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.emailVerified === false} redirectTo="index">
          <Stack.Screen name="confirm-email" />
        </Stack.Protected>
        <Stack.Protected guard={user?.emailVerified === true} redirectTo="index">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
      </Stack>
      <RemovalNoticeSheet />
    </SheetHost>
  );
}
