import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import { useGroup } from '@/hooks/useGroup';

/** Follows the captain's row while the group has no other member or invitation. */
export function NoPlayersState(): ReactNode {
  const { id: groupId } = useGroup();
  return (
    <EmptyState
      icon="people-outline"
      title="It’s just you so far"
      message="Paste a list of names or emails, or share the invite link."
      action={{
        label: 'Add your players',
        onPress: () => router.push(`/groups/${groupId}/invite`),
      }}
    />
  );
}
