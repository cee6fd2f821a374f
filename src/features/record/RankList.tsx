import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { SeriesRank } from '@/api';
import { ListCard, ListRow, Pill, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { formatOrdinal } from '@/utils/numbers';

function MovementPill({ movement }: Pick<SeriesRank, 'movement'>): ReactNode {
  if (movement > 0) return <Pill label={`Up ${movement}`} tone="success" icon="arrow-up" />;
  if (movement < 0) return <Pill label={`Down ${-movement}`} tone="error" icon="arrow-down" />;
  return <Pill label="No change" />;
}

export function RankList({ ranks }: { ranks: SeriesRank[] }): ReactNode {
  const group = useGroup();
  if (ranks.length === 0) return null;
  return (
    <>
      <SectionHeader icon="podium-outline" title="Rankings" />
      <ListCard>
        {ranks.map(({ groupId, seriesId, seriesName, rank, movement }) => (
          <ListRow
            key={seriesId}
            title={`${formatOrdinal(rank)} in ${seriesName}`}
            subtitle={groupId === group.id ? undefined : 'In another group'}
            trailing={<MovementPill movement={movement} />}
            onPress={
              groupId === group.id
                ? () => router.dismissTo(`/groups/${groupId}/standings?seriesId=${seriesId}`)
                : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}
