import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { HomeStanding } from '@/api';
import { Card, SectionHeader, StatRow, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { formatOrdinal } from '@/utils/numbers';

function formatNextCourt({ nextCourtNumber, courtMovement }: HomeStanding): string {
  if (courtMovement === 0) return `${nextCourtNumber}`;
  return `${courtMovement > 0 ? '↑' : '↓'} ${nextCourtNumber}`;
}

export function StandingSection({ standing }: { standing: HomeStanding }): ReactNode {
  const group = useGroup();
  const stats = [
    { label: 'Rank', value: formatOrdinal(standing.rank) },
    { label: 'Points', value: standing.points },
    standing.nextCourtNumber === null
      ? { label: 'Won–lost', value: `${standing.won}–${standing.lost}` }
      : { label: 'Next court', value: formatNextCourt(standing) },
  ];

  function openStandings(): void {
    router.navigate(`/groups/${group.id}/standings?seriesId=${standing.seriesId}`);
  }

  return (
    <>
      <SectionHeader
        title="Where you stand"
        icon="podium-outline"
        action={{ label: 'Standings', onPress: openStandings }}
      />
      <Card>
        <Text variant="caption" color="onSurfaceVariant">
          {standing.seriesName}
        </Text>
        <StatRow stats={stats} />
      </Card>
    </>
  );
}
