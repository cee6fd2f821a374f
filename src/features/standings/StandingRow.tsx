import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { StandingResponse } from '@/api';
import { Text, Touchable } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { type ColorToken, createStyles, minTouchTarget } from '@/theme';

import { describeStanding, formatNextCourt, formatStats } from './standingLabels';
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
  const description = describeStanding(standing, isRanked);
  const stats = formatStats(standing);
  const nextCourt = formatNextCourt(standing);
  const player = (
    <>
      <Text variant="bodySmall" weight="semibold" numberOfLines={2}>
        {standing.displayName}
      </Text>
      {nextCourt !== null && (
        <Text variant="caption" color={getMovementColor(standing.courtMovement)}>
          {nextCourt}
        </Text>
      )}
    </>
  );

  return (
    <Touchable
      aria-label={isCurrentUser ? `${description}, you` : description}
      onPress={() => router.push(`/groups/${group.id}/members/${standing.memberId}`)}
      style={[styles.row, isCurrentUser && styles.currentUser]}
    >
      <TableCells
        layout={layout}
        rank={
          <Text variant="bodySmall" weight="semibold" tabular>
            {isRanked ? standing.rank : '–'}
          </Text>
        }
        player={player}
        points={
          <Text weight="bold" tabular>
            {standing.points}
          </Text>
        }
        renderStat={({ key }) => (
          <Text variant="caption" color="onSurfaceVariant" tabular>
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
