import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { StandingResponse } from '@/api';
import { HeroCard, Text, useRefreshControl } from '@/components';
import { createStyles, gutter, spacing } from '@/theme';

import { Podium } from './Podium';
import { StandingRow } from './StandingRow';
import { TableHeader } from './TableHeader';
import { computeTableLayout, rowPadding } from './tableLayout';

/** Only an item can be sticky, so the hero and the column titles are items too. */
type StandingsItem = 'hero' | 'header' | StandingResponse;

interface StandingsListProps {
  standings: StandingResponse[];
  onRefresh: () => unknown;
}

function NoResultsCard(): ReactNode {
  return (
    <HeroCard overline="All to play for">
      <Text role="heading" variant="title" color="onHero">
        No results yet
      </Text>
      <Text variant="bodySmall" color="onHero">
        The table fills in as soon as a captain approves the first score.
      </Text>
    </HeroCard>
  );
}

export function StandingsList({ standings, onRefresh }: StandingsListProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const layout = computeTableLayout(standings, useWindowDimensions());
  const isRanked = standings.some((standing) => standing.played > 0);
  const items: StandingsItem[] = ['hero', 'header', ...standings];
  const listRef = useRef<FlashListRef<StandingsItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : String(item.memberId))}
      getItemType={(item) => (typeof item === 'string' ? item : 'row')}
      stickyHeaderIndices={[items.indexOf('header')]}
      // Rows reorder after an approval, and the scroll offset must not follow one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      renderItem={({ item }) => {
        if (item === 'header') return <TableHeader layout={layout} />;
        if (item !== 'hero')
          return <StandingRow standing={item} layout={layout} isRanked={isRanked} />;
        return (
          <View style={styles.hero}>
            {isRanked ? <Podium standings={standings} /> : <NoResultsCard />}
          </View>
        );
      }}
      ListFooterComponent={
        <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
          Ranked by points, then set difference, then game difference. A sub’s match counts for them
          only if a captain says so.
        </Text>
      }
    />
  );
}

const useStyles = createStyles(() => ({
  hero: { paddingHorizontal: gutter, paddingBottom: spacing.lg },
  footnote: { padding: rowPadding },
}));
