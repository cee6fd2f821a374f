import type { ReactNode } from 'react';

import { type EventDetail, useGetEventQuery } from '@/api';
import {
  Banner,
  Card,
  CardSkeleton,
  Divider,
  IconButton,
  ListRow,
  Row,
  ScrollScreen,
  Skeleton,
  Text,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useShareText } from '@/hooks/useShareText';
import { getEventPhase } from '@/utils/eventPhase';
import { formatEventDateTime } from '@/utils/eventTimes';
import { formatEventTitle } from '@/utils/labels';
import { openInMaps } from '@/utils/maps';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';
import { VenueMap } from '@/widgets/VenueMap';

import { AddToCalendarRow } from './AddToCalendarRow';
import { AnswersBar } from './AnswersBar';
import { CaptainActions } from './CaptainActions';
import { formatEventShareText } from './eventShareText';
import { EventStatePill } from './EventStatePill';
import { PublishedCourtList } from './PublishedCourtList';
import { RsvpFooter } from './RsvpFooter';

const skeleton = (
  <>
    <Skeleton width="60%" height={30} />
    <CardSkeleton bodyHeight={40} />
    <CardSkeleton bodyHeight={132} />
  </>
);

interface EventContentProps {
  event: EventDetail;
  onRefresh: () => unknown;
}

function EventContent({ event, onRefresh }: EventContentProps): ReactNode {
  const { myRole } = useGroup();
  const currentTime = useCurrentTime();
  const phase = getEventPhase(event, currentTime);
  const isNarrow = useIsNarrowScreen();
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
        <Text role="heading" variant={isNarrow ? 'title' : 'headline'}>
          {formatEventDateTime(event.startsAt)}
        </Text>
        <EventStatePill event={event} phase={phase} />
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
