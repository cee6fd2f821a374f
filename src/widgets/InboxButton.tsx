import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components';

export function InboxButton(): ReactNode {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => router.push('/notifications')}
    />
  );
}
