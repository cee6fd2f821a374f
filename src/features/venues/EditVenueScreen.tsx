import type { ReactNode } from 'react';

import { useListVenuesQuery, useUpdateVenueMutation, type VenueList } from '@/api';
import { EmptyState, FormSkeleton, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { VenueForm } from './VenueForm';

const title = 'Edit venue';

function DeletedVenueScreen(): ReactNode {
  return (
    <ScrollScreen header={<AppHeader title={title} />}>
      <EmptyState
        icon="location-outline"
        iconTone="neutral"
        title="We couldn’t find this venue"
        message="Another captain may have deleted it."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}

export function EditVenueScreen(): ReactNode {
  const venueId = useIdParam('venueId');
  const query = useListVenuesQuery({ groupId: useGroup().id });
  const [updateVenue] = useUpdateVenueMutation();

  function renderForm({ items }: VenueList): ReactNode {
    const venue = items.find(({ id }) => id === venueId);
    if (!venue) return <DeletedVenueScreen />;
    return (
      <VenueForm
        title={title}
        submitLabel="Save changes"
        venue={venue}
        onSubmit={(venueRequest) => updateVenue({ venueId, venueRequest }).unwrap()}
      />
    );
  }

  return (
    <QueryScreen
      query={query}
      header={<AppHeader title={title} />}
      skeleton={<FormSkeleton fieldCount={4} />}
    >
      {renderForm}
    </QueryScreen>
  );
}
