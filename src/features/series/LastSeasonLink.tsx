import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useListSeriesQuery } from '@/api';
import { ListCard, ListRow } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useRefetchWhenStale } from '@/hooks/useRefetchWhenStale';

/** Offers the newest finished series as a template. The form does not wait for its request. */
export function LastSeasonLink(): ReactNode {
  const { id: groupId } = useGroup();
  const query = useListSeriesQuery({ groupId });
  useRefetchWhenStale(query);
  const series = query.currentData?.items.find(({ status }) => status === 'finished');
  if (!series) return null;
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        title="Start from last season"
        subtitle={`Use the settings and final order of ${series.name}`}
        onPress={() => router.replace(`/groups/${groupId}/series/next?seriesId=${series.id}`)}
      />
    </ListCard>
  );
}
