import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useListVenuesQuery, type VenueResponse } from '@/api';
import { Button, CardSkeleton, EmptyState, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

import { VenueCard } from './VenueCard';

export function VenuesScreen(): ReactNode {
  const { id: groupId } = useGroup();
  const query = useListVenuesQuery({ groupId });
  const addAction = {
    label: 'Add a venue',
    onPress: () => router.push(`/groups/${groupId}/venues/new`),
  };

  function renderVenues(venues: VenueResponse[]): ReactNode {
    if (venues.length > 0) return venues.map((venue) => <VenueCard key={venue.id} venue={venue} />);
    return (
      <EmptyState
        icon="location-outline"
        title="No venues yet"
        message="Add your club or park, so that players know where to go."
        action={addAction}
      />
    );
  }

  return (
    <ScrollScreen
      header={<AppHeader title="Venues" />}
      footer={query.currentData?.items.length ? <Button {...addAction} icon="add" /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardSkeleton bodyHeight={140} />}>
        {({ items }) => renderVenues(items)}
      </QueryContent>
    </ScrollScreen>
  );
}
