import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import { useGroup } from '@/hooks/useGroup';

export function EmptyRecord({ isOwn }: { isOwn: boolean }): ReactNode {
  const group = useGroup();
  const scheduleAction = {
    label: 'See the schedule',
    onPress: () => router.navigate(`/groups/${group.id}/schedule`),
  };
  return (
    <EmptyState
      icon="tennisball-outline"
      title="No matches yet"
      message={`${isOwn ? 'Your' : 'Their'} record starts with the first approved score.`}
      action={isOwn ? scheduleAction : undefined}
    />
  );
}
