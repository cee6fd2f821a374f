import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type EventDetail, type RsvpStatus, useGetEventQuery } from '@/api';
import {
  Button,
  ListCardItem,
  ListRow,
  ListSkeleton,
  Pill,
  Screen,
  SectionLabel,
  useRefreshControl,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { gutter, spacing } from '@/theme';
import { getEventPhase } from '@/utils/eventPhase';
import { formatEventDate } from '@/utils/eventTimes';
import { formatMemberName } from '@/utils/labels';
import { formatOrdinal } from '@/utils/numbers';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { type AttendeeItem, buildAttendeeItems } from './attendeeItems';
import { describeAttendee } from './attendeeText';
import { MemberAnswerList } from './MemberAnswerList';

function PositionPill({ rsvp }: { rsvp: RsvpStatus }): ReactNode {
  if (rsvp.courtNumber !== null) return <Pill label={`Court ${rsvp.courtNumber}`} tone="success" />;
  if (rsvp.waitlistPosition === null) return null;
  return <Pill label={formatOrdinal(rsvp.waitlistPosition)} tone="warning" />;
}

function AttendeeRow({ attendee, heading, isLast }: AttendeeItem): ReactNode {
  const group = useGroup();
  const { id, displayName, rsvp } = attendee;
  return (
    <>
      {heading && <SectionLabel style={{ paddingVertical: spacing.md }}>{heading}</SectionLabel>}
      <ListCardItem isFirst={heading !== null} isLast={isLast}>
        <ListRow
          avatar={{ name: displayName, size: 32 }}
          title={formatMemberName(displayName, id === group.myMemberId)}
          subtitle={describeAttendee(attendee)}
          trailing={<PositionPill rsvp={rsvp} />}
          onPress={() => router.push(`/groups/${group.id}/members/${id}`)}
        />
      </ListCardItem>
    </>
  );
}

interface AttendeesContentProps {
  event: EventDetail;
  onRefresh: () => unknown;
}

function AttendeesContent({ event, onRefresh }: AttendeesContentProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useSafeAreaInsets().bottom;
  const isOpen = getEventPhase(event, useCurrentTime()) === 'upcoming';
  const canAnswer = useGroup().myRole === 'captain' && isOpen;
  const paddingBottom = gutter + (canAnswer ? 0 : bottomInset);
  const editButton = (
    <Button
      label={isEditing ? 'Done' : 'Answer for players'}
      variant={isEditing ? 'primary' : 'tonal'}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Screen
      header={<AppHeader title={`Answers · ${formatEventDate(event.startsAt)}`} />}
      footer={canAnswer && editButton}
    >
      {canAnswer && isEditing ? (
        <MemberAnswerList event={event} />
      ) : (
        <FlashList
          data={buildAttendeeItems(event.attendees)}
          keyExtractor={({ attendee }) => String(attendee.id)}
          renderItem={({ item }) => <AttendeeRow {...item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
        />
      )}
    </Screen>
  );
}

export function AttendeesScreen(): ReactNode {
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  return (
    <QueryScreen query={query} header={<AppHeader title="Answers" />} skeleton={<ListSkeleton />}>
      {(event) => <AttendeesContent event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
