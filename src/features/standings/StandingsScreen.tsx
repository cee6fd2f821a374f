import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useGetGroupStandingsQuery } from '@/api';
import { EmptyState, ListSkeleton, Screen, ScrollScreen, Skeleton } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { radii } from '@/theme';
import { QueryContent } from '@/widgets/QueryContent';
import { TabHeader } from '@/widgets/TabHeader';

import { SeriesPicker } from './SeriesPicker';
import { StandingsList } from './StandingsList';

const skeleton = (
  <>
    <Skeleton height={140} radius={radii.hero} />
    <ListSkeleton rowCount={6} />
  </>
);

function NoSeriesState(): ReactNode {
  const group = useGroup();
  const isCaptain = group.myRole === 'captain';
  const createAction = {
    label: 'Create a series',
    onPress: () => router.push(`/groups/${group.id}/series/new`),
  };
  return (
    <EmptyState
      icon="podium-outline"
      title="No standings yet"
      message={
        isCaptain
          ? 'Create a series and its table appears here.'
          : 'The table appears here once your captain creates a series.'
      }
      action={isCaptain ? createAction : undefined}
    />
  );
}

export function StandingsScreen(): ReactNode {
  const group = useGroup();
  const [seriesId, setSeriesId] = useState<number>();
  const query = useGetGroupStandingsQuery({ groupId: group.id, seriesId });
  // `data` outlasts a change of `seriesId`, so the picker stays while a table loads or fails.
  const allSeries = query.data?.series ?? [];
  const [defaultSeries] = allSeries;
  const selectedSeries = allSeries.find((series) => series.id === seriesId) ?? defaultSeries;

  function selectSeries(id: number): void {
    // The default series is cached without a `seriesId`, and that entry also works offline.
    setSeriesId(id === defaultSeries?.id ? undefined : id);
  }

  return (
    <Screen header={<TabHeader />}>
      {selectedSeries && (
        <SeriesPicker options={allSeries} selected={selectedSeries} onSelect={selectSeries} />
      )}
      <QueryContent
        query={query}
        skeleton={skeleton}
        renderFallback={(fallback) => <ScrollScreen>{fallback}</ScrollScreen>}
      >
        {({ items }) =>
          selectedSeries ? (
            <StandingsList key={selectedSeries.id} standings={items} onRefresh={query.refetch} />
          ) : (
            <ScrollScreen onRefresh={query.refetch}>
              <NoSeriesState />
            </ScrollScreen>
          )
        }
      </QueryContent>
    </Screen>
  );
}
