import { type ReactNode, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type EventSummary, useListEventPagesInfiniteQuery } from '@/api';
import {
  CheckboxRow,
  ChipGroup,
  EmptyState,
  ListCard,
  ListSkeleton,
  ScrollScreen,
  Text,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useAppSelector } from '@/store/hooks';
import { selectRsvpItem } from '@/store/outbox/rsvps';
import { getEventPhase } from '@/utils/eventPhase';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { AdvanceRsvpButtons } from './AdvanceRsvpButtons';
import { AdvanceRsvpRow } from './AdvanceRsvpRow';

const header = <AppHeader title="Answer ahead" />;

const emptyScreen = (
  <ScrollScreen header={header}>
    <EmptyState
      icon="calendar-outline"
      title="Nothing to answer"
      message="Once a series is scheduled, you can answer for all its weeks here."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  </ScrollScreen>
);

function listSeriesOptions(events: EventSummary[]): { value: number; label: string }[] {
  const namesById = new Map(events.map(({ seriesId, seriesName }) => [seriesId, seriesName]));
  return Array.from(namesById, ([value, label]) => ({ value, label }));
}

/** Returns the ids of the `events` in `seriesId` that have neither a stored nor a queued answer. */
function useUnansweredIds(events: EventSummary[], seriesId: number): number[] {
  return useAppSelector(
    (state) =>
      events
        .filter((event) => event.seriesId === seriesId && event.myRsvp.answer === 'none')
        .map(({ id }) => id)
        .filter((id) => !selectRsvpItem(state, id)),
    shallowEqual,
  );
}

interface AdvanceRsvpFormProps {
  events: EventSummary[];
  onRefresh: () => unknown;
}

function AdvanceRsvpForm({ events, onRefresh }: AdvanceRsvpFormProps): ReactNode {
  const currentTime = useCurrentTime();
  const linkedSeriesId = useIdParam('seriesId');
  const [chosenSeriesId, setChosenSeriesId] = useState(linkedSeriesId);
  const defaultIds = useUnansweredIds(events, linkedSeriesId);
  const [chosenIds, setChosenIds] = useState<number[] | null>(null);
  const selectedIds = chosenIds ?? defaultIds;

  const openEvents = events.filter((event) => getEventPhase(event, currentTime) === 'upcoming');
  const seriesOptions = listSeriesOptions(openEvents);
  const series = seriesOptions.find(({ value }) => value === chosenSeriesId) ?? seriesOptions[0];
  if (!series) return emptyScreen;
  const seriesEvents = openEvents.filter(({ seriesId }) => seriesId === series.value);
  const selectedEvents = seriesEvents.filter(({ id }) => selectedIds.includes(id));

  function setSelected(eventId: number, isSelected: boolean): void {
    setChosenIds(
      isSelected ? [...selectedIds, eventId] : selectedIds.filter((id) => id !== eventId),
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={<AdvanceRsvpButtons events={selectedEvents} onAnswered={() => setChosenIds([])} />}
      onRefresh={onRefresh}
    >
      {seriesOptions.length > 1 ? (
        <ChipGroup
          label="Series"
          options={seriesOptions}
          value={series.value}
          onChange={setChosenSeriesId}
        />
      ) : (
        <Text role="heading" variant="title">
          {series.label}
        </Text>
      )}
      <Text variant="bodySmall" color="onSurfaceVariant">
        Tick the weeks, then answer them in one go. You can still change any week later.
      </Text>
      <ListCard>
        <CheckboxRow
          title="Select all"
          value={selectedEvents.length === seriesEvents.length}
          onChange={(isSelected) =>
            setChosenIds(isSelected ? seriesEvents.map(({ id }) => id) : [])
          }
        />
        {seriesEvents.map((event) => (
          <AdvanceRsvpRow
            key={event.id}
            event={event}
            isSelected={selectedIds.includes(event.id)}
            onChange={(isSelected) => setSelected(event.id, isSelected)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}

export function AdvanceRsvpScreen(): ReactNode {
  // Shares the Schedule's cache entry, so it also opens offline.
  const query = useListEventPagesInfiniteQuery({ groupId: useGroup().id, period: 'upcoming' });
  const { hasNextPage, isFetching, isError, fetchNextPage, currentData } = query;

  // "Select all" must cover the whole series.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, currentData]);

  return (
    <QueryScreen query={query} header={header} skeleton={<ListSkeleton />}>
      {({ pages }) => (
        <AdvanceRsvpForm events={pages.flatMap(({ items }) => items)} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
