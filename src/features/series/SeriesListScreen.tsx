import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { type SeriesListItem, useListSeriesQuery } from '@/api';
import {
  Button,
  CardSkeleton,
  CourtIllustration,
  EmptyState,
  ScrollScreen,
  SectionLabel,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryContent } from '@/widgets/QueryContent';

import { SeriesCard } from './SeriesCard';

const statusLabels = { active: 'Running', finished: 'Finished' };

/** `items` are ordered by status. */
function SeriesCards({ items }: { items: SeriesListItem[] }): ReactNode {
  return items.map((series, index) => (
    <Fragment key={series.id}>
      {series.status !== items[index - 1]?.status && (
        <SectionLabel>{statusLabels[series.status]}</SectionLabel>
      )}
      <SeriesCard series={series} />
    </Fragment>
  ));
}

export function SeriesListScreen(): ReactNode {
  const { id: groupId, sport } = useGroup();
  const query = useListSeriesQuery({ groupId });
  const createAction = {
    label: 'New series',
    onPress: () => router.push(`/groups/${groupId}/series/new`),
  };
  const emptyState = (
    <EmptyState
      illustration={<CourtIllustration sport={sport} />}
      title="Plan your season once"
      message="Pick a day and a format. We’ll schedule every week and send the invitations."
      action={createAction}
    />
  );

  return (
    <ScrollScreen
      header={<AppHeader title="Series" />}
      footer={query.currentData?.items.length ? <Button {...createAction} icon="add" /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardSkeleton bodyHeight={140} />}>
        {({ items }) => (items.length > 0 ? <SeriesCards items={items} /> : emptyState)}
      </QueryContent>
    </ScrollScreen>
  );
}
