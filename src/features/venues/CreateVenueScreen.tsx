import type { ReactNode } from 'react';

import { useCreateVenueMutation } from '@/api';
import { useGroup } from '@/hooks/useGroup';

import { VenueForm } from './VenueForm';

export function CreateVenueScreen(): ReactNode {
  const { id: groupId } = useGroup();
  const [createVenue] = useCreateVenueMutation();
  return (
    <VenueForm
      title="New venue"
      submitLabel="Save venue"
      onSubmit={(venueRequest) => createVenue({ groupId, venueRequest }).unwrap()}
    />
  );
}
