import { type ReactNode, useState } from 'react';

import { getErrorMessage, useDeleteVenueMutation, type VenueResponse } from '@/api';
import { ConfirmSheet, IconButton, useToast } from '@/components';

export function DeleteVenueButton({ venue }: { venue: VenueResponse }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVenue, { isLoading, error, reset }] = useDeleteVenueMutation();
  const showToast = useToast();

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion(): Promise<void> {
    const reply = await deleteVenue({ venueId: venue.id });
    if (reply.error) return;
    closeSheet();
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
      <ConfirmSheet
        visible={isConfirming}
        title={`Delete ${venue.name}?`}
        message="You won’t be able to choose it for a series or an event."
        confirmLabel="Delete venue"
        cancelLabel="Keep venue"
        destructive
        loading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
