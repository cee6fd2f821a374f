import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type PlayedMatch, type RecordPage, useListRecordPagesInfiniteQuery } from '@/api';
import { CardSkeleton, Screen, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { usePagingProps } from '@/hooks/usePagingProps';
import { createStyles, gutter, spacing } from '@/theme';
import { MatchCard } from '@/widgets/MatchCard';
import { MemberActions } from '@/widgets/MemberActions';
import { QueryContent } from '@/widgets/QueryContent';

import { EmptyRecord } from './EmptyRecord';
import { ProfileRow } from './ProfileRow';
import { RecordOverview } from './RecordOverview';
import { describeMember } from './recordText';

interface RecordScreenProps {
  memberId: number;
  header: ReactNode;
  /** Shown above the skeleton and the error. */
  fallbackProfile?: ReactNode;
}

export function RecordScreen({ memberId, header, fallbackProfile }: RecordScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwn = useGroup().myMemberId === memberId;
  const query = useListRecordPagesInfiniteQuery({ memberId });
  const pagingProps = usePagingProps(query);
  const listRef = useRef<FlashListRef<PlayedMatch>>(null);
  useScrollToTop(listRef);

  function renderRecord({ pages }: { pages: RecordPage[] }): ReactNode {
    const record = pages[0]?.summary;
    if (!record) return null;
    const profile = <ProfileRow member={record.member} subtitle={describeMember(record)} />;
    const isReachable = record.member.isActive && record.member.kind === 'account';
    const memberActions = isReachable && <MemberActions member={record.member} />;
    if (record.totals.played === 0) {
      return (
        <ScrollScreen header={header} onRefresh={query.refetch}>
          {profile}
          {memberActions}
          <EmptyRecord isOwn={isOwn} />
        </ScrollScreen>
      );
    }
    return (
      <Screen header={header}>
        <FlashList
          {...pagingProps}
          ref={listRef}
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={({ result }) => String(result.id)}
          renderItem={({ item }) => (
            <View style={styles.block}>
              <MatchCard match={item} />
            </View>
          )}
          ListHeaderComponent={
            <View style={styles.block}>
              {profile}
              <RecordOverview record={record} isOwn={isOwn} memberActions={memberActions} />
            </View>
          }
          // Otherwise a new match would scroll the list by the height of its card.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: gutter, paddingBottom: gutter + insets.bottom }}
        />
      </Screen>
    );
  }

  return (
    <QueryContent
      query={query}
      skeleton={
        <>
          <CardSkeleton bodyHeight={120} />
          <CardSkeleton bodyHeight={80} />
        </>
      }
      renderFallback={(fallback) => (
        <ScrollScreen header={header}>
          {fallbackProfile}
          {fallback}
        </ScrollScreen>
      )}
    >
      {renderRecord}
    </QueryContent>
  );
}

const useStyles = createStyles(() => ({
  block: { gap: spacing.md, paddingBottom: spacing.md },
}));
