import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useGetNewSeriesEditorQuery } from '@/api';
import { EmptyState, FormSkeleton, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { LastSeasonLink } from './LastSeasonLink';
import { SeriesForm } from './SeriesForm';
import { buildDefaultValues } from './seriesValues';
import { useCreateSeries } from './useCreateSeries';

const title = 'New series';

function MissingVenueScreen({ groupId }: { groupId: number }): ReactNode {
  return (
    <ScrollScreen header={<AppHeader title={title} />}>
      <EmptyState
        icon="location-outline"
        title="First, where do you play?"
        message="A series needs a venue. Add one and we’ll bring you straight back."
        action={{
          label: 'Add a venue',
          onPress: () => router.push(`/groups/${groupId}/venues/new`),
        }}
      />
    </ScrollScreen>
  );
}

export function CreateSeriesScreen(): ReactNode {
  const { id: groupId } = useGroup();
  const query = useGetNewSeriesEditorQuery({ groupId });
  const createSeries = useCreateSeries();
  // A refetch after midnight must not move the default date.
  const [openedAt] = useState(() => new Date());

  return (
    <QueryScreen
      query={query}
      header={<AppHeader title={title} />}
      skeleton={<FormSkeleton fieldCount={6} />}
    >
      {({ venues, lastFinishedSeries }) =>
        venues[0] ? (
          <SeriesForm
            title={title}
            submitLabel="Create series"
            venues={venues}
            defaultValues={buildDefaultValues(venues[0], openedAt)}
            renderSeeding={() =>
              lastFinishedSeries && <LastSeasonLink series={lastFinishedSeries} />
            }
            onSubmit={createSeries}
          />
        ) : (
          <MissingVenueScreen groupId={groupId} />
        )
      }
    </QueryScreen>
  );
}
