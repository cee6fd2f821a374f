import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { api, useGetGroupStandingsQuery } from '@/api';
import { EmptyState, ListSkeleton, Row, Screen, ScrollScreen, Skeleton } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, gutter, radii, spacing } from '@/theme';
import { QueryContent } from '@/widgets/QueryContent';
import { TabHeader } from '@/widgets/TabHeader';

import { SeriesPicker } from './SeriesPicker';
import { ShareButton } from './ShareButton';
import { StandingsList } from './StandingsList';

const skeleton = (
  <>
    <Skeleton width="40%" height={20} />
    <Skeleton height={140} radius={radii.hero} />
    <ListSkeleton rowCount={6} />
  </>
);

function NoSeriesState(): ReactNode {
  const group = useGroup();
  const isCaptain = group.myRole === 'captain';
  const createAction = {
    label: 'Schedule a series',
    onPress: () => router.push(`/groups/${group.id}/series/new`),
  };
  return (
    <EmptyState
      icon="podium-outline"
      title="No standings yet"
      message={
        isCaptain
          ? 'Schedule a series and its table appears here.'
          : 'The table appears here once your captain creates a series.'
      }
      action={isCaptain ? createAction : undefined}
    />
  );
}

/** Undefined for the default series, whose table is prefetched without a `seriesId`. */
function useRequestedSeriesId(groupId: number): number | undefined {
  const seriesId = Number(useLocalSearchParams().seriesId) || undefined;
  const { data } = api.endpoints.getGroupStandings.useQueryState({ groupId });
  return seriesId === data?.series[0]?.id ? undefined : seriesId;
}

function selectSeries(seriesId: number): void {
  router.setParams({ seriesId });
}

export function StandingsScreen(): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const seriesId = useRequestedSeriesId(group.id);
  const query = useGetGroupStandingsQuery({ groupId: group.id, seriesId });
  // `data` outlasts a change of `seriesId`, so the picker stays while a table loads or fails.
  const allSeries = query.data?.series ?? [];
  const [defaultSeries] = allSeries;
  const selectedSeries = allSeries.find((series) => series.id === seriesId) ?? defaultSeries;

  return (
    <Screen header={<TabHeader />}>
      {selectedSeries && (
        <Row style={styles.toolbar}>
          <SeriesPicker options={allSeries} selected={selectedSeries} onSelect={selectSeries} />
          <ShareButton series={selectedSeries} standings={query.currentData?.items} />
        </Row>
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

const useStyles = createStyles(() => ({
  toolbar: { gap: 0, paddingLeft: gutter, paddingRight: spacing.xs },
}));
