import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { StandingResponse } from '@/api';
import { Text, Touchable } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { type ColorToken, createStyles, minTouchTarget } from '@/theme';
import { formatCount, formatOrdinal } from '@/utils/numbers';

import { describeNextCourt, describeStats, formatNextCourt, formatStats } from './standingLabels';
import { TableCells } from './TableCells';
import type { TableLayout } from './tableLayout';

interface StandingRowProps {
  standing: StandingResponse;
  layout: TableLayout;
  /** `false` before the first result, when the order is only alphabetical. */
  isRanked: boolean;
}

function getMovementColor(courtMovement: number): ColorToken {
  if (courtMovement === 0) return 'onSurfaceVariant';
  return courtMovement > 0 ? 'onPrimaryContainer' : 'error';
}

export function StandingRow({ standing, layout, isRanked }: StandingRowProps): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const isCurrentUser = standing.memberId === group.myMemberId;
  const stats = formatStats(standing);
  const statLabels = describeStats(stats);
  const nextCourt = formatNextCourt(standing);
  const player = (
    <>
      <Text
        aria-label={isCurrentUser ? `${standing.displayName}, you` : undefined}
        variant="bodySmall"
        weight="semibold"
        numberOfLines={2}
      >
        {standing.displayName}
      </Text>
      {nextCourt !== null && (
        <Text
          aria-label={describeNextCourt(standing)}
          variant="caption"
          color={getMovementColor(standing.courtMovement)}
        >
          {nextCourt}
        </Text>
      )}
    </>
  );

  return (
    <Touchable
      onPress={() => router.push(`/groups/${group.id}/members/${standing.memberId}`)}
      style={[styles.row, isCurrentUser && styles.currentUser]}
    >
      <TableCells
        layout={layout}
        rank={
          <Text
            aria-label={isRanked ? formatOrdinal(standing.rank) : 'Unranked'}
            variant="bodySmall"
            weight="semibold"
            tabular
          >
            {isRanked ? standing.rank : '–'}
          </Text>
        }
        player={player}
        points={
          <Text aria-label={formatCount(standing.points, 'point')} weight="bold" tabular>
            {standing.points}
          </Text>
        }
        renderStat={({ key }) => (
          <Text aria-label={statLabels[key]} variant="caption" color="onSurfaceVariant" tabular>
            {stats[key]}
          </Text>
        )}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: minTouchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  currentUser: { backgroundColor: colors.primaryContainer },
}));
