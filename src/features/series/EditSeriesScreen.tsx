import type { ReactNode } from 'react';

import { type SeriesRequest, useGetSeriesEditorQuery, useUpdateSeriesMutation } from '@/api';
import { FormSkeleton, useToast } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { SeriesForm } from './SeriesForm';
import { describeSeriesUpdate } from './seriesText';

const title = 'Edit series';

export function EditSeriesScreen(): ReactNode {
  const seriesId = useIdParam('seriesId');
  const query = useGetSeriesEditorQuery({ seriesId });
  const [updateSeries] = useUpdateSeriesMutation();
  const showToast = useToast();

  async function saveSeries(seriesRequest: SeriesRequest): Promise<void> {
    const update = await updateSeries({ seriesId, seriesRequest }).unwrap();
    showToast(describeSeriesUpdate(update), { tone: 'info' });
    navigateBack();
  }

  return (
    <QueryScreen
      query={query}
      header={<AppHeader title={title} />}
      skeleton={<FormSkeleton fieldCount={6} />}
    >
      {({ series, venues }) => (
        <SeriesForm
          title={title}
          submitLabel="Save changes"
          series={series}
          venues={venues}
          defaultValues={series}
          onSubmit={saveSeries}
        />
      )}
    </QueryScreen>
  );
}
