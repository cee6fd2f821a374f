import type { ReactNode } from 'react';

import { useDeleteVenueMutation, type VenueResponse } from '@/api';
import { ConfirmSheet, IconButton } from '@/components';
import { useConfirmation } from '@/hooks/useConfirmation';

export function DeleteVenueButton({ venue }: { venue: VenueResponse }): ReactNode {
  const [deleteVenue] = useDeleteVenueMutation();
  const { openSheet, sheetProps } = useConfirmation(
    () => deleteVenue({ venueId: venue.id }).unwrap(),
    'Venue deleted',
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${venue.name}`}
        color="onSurfaceVariant"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Delete ${venue.name}?`}
        message="You won’t be able to choose it for a series or an event."
        confirmLabel="Delete venue"
        cancelLabel="Keep venue"
        destructive
      />
    </>
  );
}
