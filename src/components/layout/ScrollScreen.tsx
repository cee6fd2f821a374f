import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { ScreenContent } from './ScreenContent';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. The indicator spins until the returned promise settles. */
  onRefresh?: () => unknown;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  children,
}: ScrollScreenProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <ScreenContent hasBottomInset={!footer}>{children}</ScreenContent>
      </ScrollView>
    </Screen>
  );
}
