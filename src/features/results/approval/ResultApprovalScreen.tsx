import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type MatchResponse, useListPendingResultsQuery } from '@/api';
import {
  Card,
  CardSkeleton,
  EmptyState,
  Row,
  Screen,
  ScrollScreen,
  Text,
  useRefreshControl,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { gutter, spacing } from '@/theme';
import { formatEventDate } from '@/utils/eventTimes';
import { AppHeader } from '@/widgets/AppHeader';
import { MatchScore } from '@/widgets/MatchScore';
import { QueryScreen } from '@/widgets/QueryScreen';

import { ApproveAllButton } from './ApproveAllButton';
import { DecisionButtons } from './DecisionButtons';

function PendingResultCard({ match }: { match: MatchResponse }): ReactNode {
  const { myMemberId } = useGroup();
  const { event, courtNumber, result } = match;
  return (
    <Card aria-label={`Court ${courtNumber}`} style={{ marginBottom: spacing.md }}>
      <Row justify="space-between" gap="xs" wrap>
        <Text role="heading" weight="bold">
          Court {courtNumber}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {event.seriesName} · {formatEventDate(event.startsAt)}
        </Text>
      </Row>
      <MatchScore sides={match} score={result} myMemberId={myMemberId} />
      <DecisionButtons result={result} />
    </Card>
  );
}

export function ResultApprovalScreen(): ReactNode {
  const group = useGroup();
  const query = useListPendingResultsQuery({ groupId: group.id });
  const refreshControl = useRefreshControl(query.refetch);
  const header = <AppHeader title="Approve results" />;

  const emptyScreen = (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <EmptyState
        icon="checkmark-done"
        title="All caught up"
        message="When a player enters a score, you approve it here."
        secondaryAction={{
          label: 'See standings',
          onPress: () => router.dismissTo(`/groups/${group.id}/standings`),
        }}
      />
    </ScrollScreen>
  );

  return (
    <QueryScreen query={query} header={header} skeleton={<CardSkeleton bodyHeight={120} />}>
      {({ items }) => {
        if (items.length === 0) return emptyScreen;
        const resultIds = items.map(({ result }) => result.id);
        return (
          <Screen
            header={header}
            footer={resultIds.length > 1 && <ApproveAllButton resultIds={resultIds} />}
          >
            <FlashList
              data={items}
              keyExtractor={({ result }) => String(result.id)}
              renderItem={({ item }) => <PendingResultCard match={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={{ padding: gutter }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
