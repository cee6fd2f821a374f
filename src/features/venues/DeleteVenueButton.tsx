import { type ReactNode, useState } from 'react';

import { useDeleteVenueMutation, type VenueResponse } from '@/api';
import { IconButton, useToast } from '@/components';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

export function DeleteVenueButton({ venue }: { venue: VenueResponse }): ReactNode {
  const [deleteVenue] = useDeleteVenueMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useToast();

  async function confirmDeletion(): Promise<void> {
    await deleteVenue({ venueId: venue.id }).unwrap();
    showToast('Venue deleted');
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${venue.name}`}
        color="onSurfaceVariant"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        visible={isConfirming}
        title={`Delete ${venue.name}?`}
        message="You won’t be able to choose it for a series or an event."
        confirmLabel="Delete venue"
        cancelLabel="Keep venue"
        destructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
