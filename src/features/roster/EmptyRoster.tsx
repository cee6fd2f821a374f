import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import { useGroup } from '@/hooks/useGroup';

import type { RosterFilter } from './rosterRows';

interface EmptyRosterProps {
  filter: RosterFilter;
  searchText: string;
}

/** A group always has a captain, so only a search, Subs or Invited can be empty. */
export function EmptyRoster({ filter, searchText }: EmptyRosterProps): ReactNode {
  const group = useGroup();
  if (searchText.trim()) {
    return (
      <EmptyState
        icon="search-outline"
        iconTone="neutral"
        title="Nobody found"
        message="Check the spelling, or try another filter."
      />
    );
  }
  if (filter === 'subs') {
    const nextStep =
      group.myRole === 'captain'
        ? 'Tap a player under All to make them a sub.'
        : 'A captain can make any player a sub.';
    return (
      <EmptyState
        icon="swap-horizontal-outline"
        title="No subs yet"
        message={`Subs fill in when spots are open. ${nextStep}`}
      />
    );
  }
  return (
    <EmptyState
      icon="mail-outline"
      title="No pending invitations"
      message="Players you invite by email are listed here until they join the group."
      action={{
        label: 'Add players',
        onPress: () => router.push(`/groups/${group.id}/invite`),
      }}
    />
  );
}
