import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { HomeStanding, NextEvent } from '@/api';
import { Card, SectionHeader, StatRow, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { isEventPublished } from '@/utils/eventPhase';
import { formatOrdinal } from '@/utils/numbers';

function formatNextCourt({ nextCourtNumber, courtMovement }: HomeStanding): string {
  if (courtMovement === 0) return `${nextCourtNumber}`;
  return `${courtMovement > 0 ? '↑' : '↓'} ${nextCourtNumber}`;
}

interface StandingSectionProps {
  standing: HomeStanding;
  nextEvent: NextEvent | null;
}

/** The earned court is a forecast, which the published courts or the end of the series replace. */
function isNextCourtRelevant({ standing, nextEvent }: StandingSectionProps): boolean {
  return (
    standing.nextCourtNumber !== null &&
    nextEvent?.seriesId === standing.seriesId &&
    !isEventPublished(nextEvent)
  );
}

export function StandingSection(props: StandingSectionProps): ReactNode {
  const { standing } = props;
  const group = useGroup();
  const stats = [
    { label: 'Rank', value: formatOrdinal(standing.rank) },
    { label: 'Points', value: standing.points },
    isNextCourtRelevant(props)
      ? { label: 'Next court', value: formatNextCourt(standing) }
      : { label: 'Won–lost', value: `${standing.won}–${standing.lost}` },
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
