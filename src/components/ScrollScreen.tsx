import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { ScreenContent } from './ScreenContent';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. The indicator spins until the returned promise settles. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  contentStyle,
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
        <ScreenContent hasBottomInset={!footer} style={contentStyle}>
          {children}
        </ScreenContent>
      </ScrollView>
    </Screen>
  );
}
