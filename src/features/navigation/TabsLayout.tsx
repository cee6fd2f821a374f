import { Tabs } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useRsvpRefusalToast } from '@/hooks/useRsvpRefusalToast';
import { selectUnreadCount } from '@/store/chat/selectors';
import { useAppSelector } from '@/store/hooks';

const icons = {
  index: 'home',
  schedule: 'calendar',
  standings: 'podium',
  chat: 'chatbubbles',
  me: 'person',
} as const;

/** Removes the bottom inset from a tab's screen, because the tab bar already covers it. */
function TabScreenInsets({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabsLayout(): ReactNode {
  // The tabs stay mounted below every other screen of the group.
  useRsvpRefusalToast();
  const group = useGroup();
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, group));
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenInsets>{children}</TabScreenInsets>}
      tabBar={(props) => <TabBar {...props} icons={icons} />}
    >
      <Tabs.Screen name="index" options={{ title: 'Home' }} />
      <Tabs.Screen name="schedule" options={{ title: 'Schedule' }} />
      <Tabs.Screen name="standings" options={{ title: 'Standings' }} />
      <Tabs.Screen name="chat" options={{ title: 'Chat', tabBarBadge: unreadCount }} />
      <Tabs.Screen name="me" options={{ title: 'Me' }} />
    </Tabs>
  );
}
