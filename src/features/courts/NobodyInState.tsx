import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CourtIllustration, EmptyState } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';
import { useGroup } from '@/hooks/useGroup';

export function NobodyInState({ eventId }: { eventId: number }): ReactNode {
  const { id: groupId, sport } = useGroup();
  const { remindMembers, isReminding } = useEventMessages(eventId);
  return (
    <EmptyState
      illustration={<CourtIllustration sport={sport} />}
      title="Nobody’s in yet"
      message="You can assign the courts as soon as players answer, or you answer for them."
      action={{ label: 'Remind players', onPress: remindMembers, loading: isReminding }}
      secondaryAction={{
        label: 'See who’s answered',
        onPress: () => router.push(`/groups/${groupId}/events/${eventId}/players`),
      }}
    />
  );
}
