import type { ReactNode } from 'react';

import { type EventDetail, useGetEventQuery } from '@/api';
import {
  Banner,
  Card,
  CardSkeleton,
  Divider,
  IconButton,
  ListRow,
  Pill,
  Row,
  ScrollScreen,
  Skeleton,
  Text,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useShareText } from '@/hooks/useShareText';
import { type EventPhase, getEventPhase, isEventPublished } from '@/utils/eventPhase';
import { formatEventDateTime } from '@/utils/eventTimes';
import { formatEventTitle } from '@/utils/labels';
import { openInMaps } from '@/utils/maps';
import { formatCount } from '@/utils/numbers';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';
import { VenueMap } from '@/widgets/VenueMap';

import { AddToCalendarRow } from './AddToCalendarRow';
import { AnswersBar } from './AnswersBar';
import { countOpenSpots } from './attendance';
import { CaptainActions } from './CaptainActions';
import { formatEventShareText } from './eventShareText';
import { PublishedCourtList } from './PublishedCourtList';
import { RsvpFooter } from './RsvpFooter';

const skeleton = (
  <>
    <Skeleton width="60%" height={30} />
    <CardSkeleton bodyHeight={40} />
    <CardSkeleton bodyHeight={132} />
  </>
);

function StatePill({ event, phase }: { event: EventDetail; phase: EventPhase }): ReactNode {
  const isPublished = isEventPublished(event);
  if (phase === 'cancelled') return <Pill label="Cancelled" />;
  if (event.state === 'played') return <Pill label="Played" tone="success" />;
  if (phase === 'inProgress') return <Pill label="On now" tone="success" />;
  if (phase === 'ended') {
    return isPublished ? (
      <Pill label="Awaiting results" tone="warning" />
    ) : (
      <Pill label="Not played" />
    );
  }
  if (isPublished) return <Pill label="Courts ready" tone="success" />;
  const openSpotCount = countOpenSpots(event);
  return <Pill label={openSpotCount > 0 ? `${formatCount(openSpotCount, 'spot')} left` : 'Full'} />;
}

function EventContent({
  event,
  onRefresh,
}: {
  event: EventDetail;
  onRefresh: () => unknown;
}): ReactNode {
  const { myRole } = useGroup();
  const currentTime = useCurrentTime();
  const phase = getEventPhase(event, currentTime);
  const shareText = useShareText();
  const { venue } = event;
  const shareButton = (
    <IconButton
      icon="share-outline"
      label="Share event"
      onPress={() => shareText(formatEventShareText(event, phase))}
    />
  );
  return (
    <ScrollScreen
      header={<AppHeader title={formatEventTitle(event)} right={shareButton} />}
      footer={<RsvpFooter event={event} phase={phase} />}
      onRefresh={onRefresh}
    >
      <Row justify="space-between" wrap>
        <Text role="heading" variant="headline">
          {formatEventDateTime(event.startsAt)}
        </Text>
        <StatePill event={event} phase={phase} />
      </Row>
      {event.cancelReason ? (
        <Banner tone="warning" title="Why it’s off" message={event.cancelReason} />
      ) : null}
      <Card padded={false}>
        <VenueMap venue={venue} />
        <ListRow
          icon="location-outline"
          title={venue.name}
          subtitle={`${venue.addressText} · Open in Maps`}
          onPress={() => openInMaps(venue)}
        />
        <Divider />
        {phase === 'upcoming' && (
          <>
            <AddToCalendarRow event={event} />
            <Divider />
          </>
        )}
        <AnswersBar event={event} />
      </Card>
      {phase !== 'cancelled' && (
        <>
          {myRole === 'captain' && <CaptainActions event={event} currentTime={currentTime} />}
          <PublishedCourtList event={event} phase={phase} />
        </>
      )}
    </ScrollScreen>
  );
}

export function EventScreen(): ReactNode {
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  return (
    <QueryScreen query={query} header={<AppHeader title="Event" />} skeleton={skeleton}>
      {(event) => <EventContent event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
