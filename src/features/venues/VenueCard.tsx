import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { VenueResponse } from '@/api';
import { Card, Divider, ListRow, Row, TextLink } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { cardPadding } from '@/theme';
import { formatVenueDetails } from '@/utils/labels';
import { openInMaps } from '@/utils/maps';
import { VenueMap } from '@/widgets/VenueMap';

import { DeleteVenueButton } from './DeleteVenueButton';

export function VenueCard({ venue }: { venue: VenueResponse }): ReactNode {
  const { id: groupId } = useGroup();
  return (
    <Card padded={false} aria-label={venue.name}>
      <VenueMap venue={venue} />
      <ListRow
        icon="location-outline"
        title={venue.name}
        subtitle={formatVenueDetails(venue)}
        onPress={() => router.push(`/groups/${groupId}/venues/${venue.id}`)}
      />
      <Divider />
      <Row justify="space-between" wrap style={{ paddingLeft: cardPadding }}>
        <TextLink icon="navigate-outline" label="Open in Maps" onPress={() => openInMaps(venue)} />
        <DeleteVenueButton venue={venue} />
      </Row>
    </Card>
  );
}
