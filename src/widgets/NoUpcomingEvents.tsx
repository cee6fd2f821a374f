import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CourtIllustration, EmptyState } from '@/components';
import { useGroup } from '@/hooks/useGroup';

export function NoUpcomingEvents(): ReactNode {
  const { id, sport, myRole } = useGroup();
  const contentByRole = {
    captain: {
      message: 'Schedule a series once, and we’ll send the invitations every week.',
      action: {
        label: 'Schedule a series',
        onPress: () => router.push(`/groups/${id}/series/new`),
      },
    },
    player: {
      message: 'Your next match shows up here as soon as a captain schedules it.',
      secondaryAction: {
        label: 'Open the group chat',
        onPress: () => router.navigate(`/groups/${id}/chat`),
      },
    },
  };
  return (
    <EmptyState
      illustration={<CourtIllustration sport={sport} />}
      title="Nothing scheduled"
      {...contentByRole[myRole]}
    />
  );
}
