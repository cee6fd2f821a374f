import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { SeriesResponse } from '@/api';
import { ListCard, ListRow } from '@/components';

/** Offers the finished `series` as the template of a new one. */
export function LastSeasonLink({ series }: { series: SeriesResponse }): ReactNode {
  const { id, groupId, name } = series;
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        title="Start from last season"
        subtitle={`Use the settings and final standings of ${name}`}
        onPress={() => router.replace(`/groups/${groupId}/series/next?seriesId=${id}`)}
      />
    </ListCard>
  );
}
