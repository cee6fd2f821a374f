import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type RsvpStatus, useGetEventQuery } from '@/api';
import {
  ListCardItem,
  ListRow,
  ListSkeleton,
  Pill,
  Screen,
  SectionLabel,
  useRefreshControl,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { gutter, spacing } from '@/theme';
import { formatEventDate } from '@/utils/eventTimes';
import { formatOrdinal } from '@/utils/numbers';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { type AttendeeItem, buildAttendeeItems } from './attendeeItems';

function PositionPill({ rsvp }: { rsvp: RsvpStatus }): ReactNode {
  if (rsvp.courtNumber !== null) return <Pill label={`Court ${rsvp.courtNumber}`} tone="success" />;
  if (rsvp.waitlistPosition === null) return null;
  return <Pill label={formatOrdinal(rsvp.waitlistPosition)} tone="warning" />;
}

function AttendeeRow({ attendee, heading, isLast }: AttendeeItem): ReactNode {
  const group = useGroup();
  const { id, displayName, isSub, rsvp } = attendee;
  return (
    <>
      {heading && <SectionLabel style={{ paddingVertical: spacing.md }}>{heading}</SectionLabel>}
      <ListCardItem isFirst={heading !== null} isLast={isLast}>
        <ListRow
          avatar={{ id, name: displayName, size: 32 }}
          title={id === group.myMemberId ? `${displayName} (you)` : displayName}
          subtitle={isSub ? 'Sub' : undefined}
          trailing={<PositionPill rsvp={rsvp} />}
          onPress={() => router.push(`/groups/${group.id}/members/${id}`)}
        />
      </ListCardItem>
    </>
  );
}

export function AttendeesScreen(): ReactNode {
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useSafeAreaInsets().bottom + gutter;
  return (
    <QueryScreen query={query} header={<AppHeader title="Answers" />} skeleton={<ListSkeleton />}>
      {({ attendees, startsAt }) => (
        <Screen header={<AppHeader title={`Answers · ${formatEventDate(startsAt)}`} />}>
          <FlashList
            data={buildAttendeeItems(attendees)}
            keyExtractor={({ attendee }) => String(attendee.id)}
            renderItem={({ item }) => <AttendeeRow {...item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
