import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VenueResponse } from '@/api';
import { Row, SelectField, TextLink } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { spacing } from '@/theme';
import { formatVenueDetails } from '@/utils/labels';

interface VenueFieldProps {
  venues: VenueResponse[];
  value: number;
  error?: string;
  onChange: (venue: VenueResponse) => void;
}

/** Selects a venue. A venue added through its link is selected when it appears in `venues`. */
export function VenueField({ venues, value, error, onChange }: VenueFieldProps): ReactNode {
  const { id: groupId } = useGroup();
  const idsBeforeAdding = useRef<number[] | null>(null);

  useEffect(() => {
    const previousIds = idsBeforeAdding.current;
    const addedVenue = previousIds && venues.find(({ id }) => !previousIds.includes(id));
    if (!addedVenue) return;
    idsBeforeAdding.current = null;
    onChange(addedVenue);
  }, [venues, onChange]);

  function openVenueForm(): void {
    idsBeforeAdding.current = venues.map(({ id }) => id);
    router.push(`/groups/${groupId}/venues/new`);
  }

  function selectVenue(venueId: number): void {
    const venue = venues.find(({ id }) => id === venueId);
    if (venue) onChange(venue);
  }

  const options = venues.map((venue) => ({
    value: venue.id,
    label: venue.name,
    description: formatVenueDetails(venue),
  }));
  return (
    <View style={{ gap: spacing.sm }}>
      <SelectField
        label="Venue"
        options={options}
        value={value}
        error={error}
        onChange={selectVenue}
      />
      <Row>
        <TextLink icon="add" label="Add a venue" onPress={openVenueForm} />
      </Row>
    </View>
  );
}
