import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { VenueResponse } from '@/api';
import { Card, Divider, ListRow, Row, TextLink } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { cardPadding } from '@/theme';
import { openInMaps } from '@/utils/maps';
import { formatCount } from '@/utils/numbers';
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
        subtitle={`${formatCount(venue.courtCount, 'court')} · ${venue.addressText}`}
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
