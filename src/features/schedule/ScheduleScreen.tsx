import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { type EventPage, type EventPeriod, useListEventPagesInfiniteQuery } from '@/api';
import {
  ChipGroup,
  EmptyState,
  ListSkeleton,
  Row,
  Screen,
  ScrollScreen,
  SectionLabel,
  TextLink,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { type PagedQuery, usePagingProps } from '@/hooks/usePagingProps';
import { createStyles, gutter, spacing } from '@/theme';
import { NoUpcomingEvents } from '@/widgets/NoUpcomingEvents';
import { QueryContent } from '@/widgets/QueryContent';
import { TabHeader } from '@/widgets/TabHeader';

import { AddToCalendarSheet } from './AddToCalendarSheet';
import { EventRow } from './EventRow';
import { buildScheduleItems, type ScheduleItem } from './scheduleItems';

const periodOptions = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const skeleton = Array.from({ length: 5 }, (_, index) => <ListSkeleton key={index} rowCount={1} />);

const emptyStates = {
  upcoming: <NoUpcomingEvents />,
  past: (
    <EmptyState
      icon="time-outline"
      title="No past events"
      message="Events move here, with their courts and scores, once they’re over."
    />
  ),
};

interface EventListProps {
  query: PagedQuery;
  pages: EventPage[];
  period: EventPeriod;
  onAddToCalendar: () => void;
}

function EventList({ query, pages, period, onAddToCalendar }: EventListProps): ReactNode {
  const styles = useStyles();
  const pagingProps = usePagingProps(query);
  const listRef = useRef<FlashListRef<ScheduleItem>>(null);
  useScrollToTop(listRef);
  const currentTime = useCurrentTime();
  const items = useMemo(() => {
    const events = pages.flatMap((page) => page.items).filter((event) => !event.isSurplus);
    return buildScheduleItems(events, currentTime);
  }, [pages, currentTime]);

  return (
    <FlashList
      {...pagingProps}
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item.type === 'month' ? item.title : String(item.event.id))}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {item.type === 'month' ? (
            <Row justify="space-between" wrap>
              <SectionLabel style={styles.month}>{item.title}</SectionLabel>
              {period === 'upcoming' && index === 0 && (
                <TextLink
                  label="Add to calendar"
                  icon="calendar-outline"
                  onPress={onAddToCalendar}
                />
              )}
            </Row>
          ) : (
            <EventRow event={item.event} phase={item.phase} isNext={item.isNext} />
          )}
        </View>
      )}
      // Otherwise a newly scheduled earlier event would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={emptyStates[period]}
      contentContainerStyle={styles.list}
    />
  );
}

export function ScheduleScreen(): ReactNode {
  const styles = useStyles();
  const groupId = useGroup().id;
  const isNarrow = useIsNarrowScreen();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [isCalendarSheetOpen, setIsCalendarSheetOpen] = useState(false);
  const query = useListEventPagesInfiniteQuery({ groupId, period });
  const canAnswerAhead =
    period === 'upcoming' && !query.currentData?.pages[0]?.items.every((event) => event.isSurplus);
  return (
    <Screen header={<TabHeader />}>
      <Row gap="xs" justify="space-between" wrap style={styles.toolbar}>
        <ChipGroup label="Period" options={periodOptions} value={period} onChange={setPeriod} />
        {canAnswerAhead && (
          <TextLink
            label="Answer ahead"
            icon={isNarrow ? undefined : 'checkbox-outline'}
            onPress={() => router.push(`/groups/${groupId}/answer-ahead`)}
          />
        )}
      </Row>
      <QueryContent
        query={query}
        skeleton={skeleton}
        renderFallback={(fallback) => <ScrollScreen>{fallback}</ScrollScreen>}
      >
        {({ pages }) => (
          <EventList
            key={period}
            query={query}
            pages={pages}
            period={period}
            onAddToCalendar={() => setIsCalendarSheetOpen(true)}
          />
        )}
      </QueryContent>
      <AddToCalendarSheet
        visible={isCalendarSheetOpen}
        onClose={() => setIsCalendarSheetOpen(false)}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  toolbar: { padding: gutter, paddingBottom: spacing.xs },
  // The top padding keeps the touch target of the calendar link inside the list.
  list: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  month: { marginTop: 0 },
  item: { paddingBottom: spacing.md },
}));
