import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useListGroupsQuery } from '@/api';
import { IconButton } from '@/components';

export function InboxButton(): ReactNode {
  // GroupLayout keeps this query fresh, so the badge costs no request of its own.
  const { data } = useListGroupsQuery();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={data?.unreadNotificationCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
