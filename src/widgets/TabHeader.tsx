import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useGroup } from '@/hooks/useGroup';

import { AppHeader } from './AppHeader';
import { GroupSwitcher } from './GroupSwitcher';
import { InboxButton } from './InboxButton';

export function TabHeader(): ReactNode {
  const group = useGroup();
  const manageButton = (
    <IconButton
      icon="shield-checkmark-outline"
      label="Manage group"
      onPress={() => router.push(`/groups/${group.id}/manage`)}
    />
  );
  return (
    <AppHeader
      left={group.myRole === 'captain' ? manageButton : null}
      center={<GroupSwitcher />}
      right={<InboxButton />}
    />
  );
}
