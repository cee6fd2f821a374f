import type { ReactNode } from 'react';

import { type SeriesRequest, useGetSeriesQuery, useUpdateSeriesMutation } from '@/api';
import { useToast } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { navigateBack } from '@/utils/navigation';

import { EditorLoader } from './EditorLoader';
import { SeriesForm } from './SeriesForm';
import { describeSeriesUpdate } from './seriesText';

const title = 'Edit series';

export function EditSeriesScreen(): ReactNode {
  const seriesId = useIdParam('seriesId');
  const query = useGetSeriesQuery({ seriesId });
  const [updateSeries] = useUpdateSeriesMutation();
  const showToast = useToast();

  async function saveSeries(seriesRequest: SeriesRequest): Promise<void> {
    const update = await updateSeries({ seriesId, seriesRequest }).unwrap();
    showToast(describeSeriesUpdate(update), { tone: 'info' });
    navigateBack();
  }

  return (
    <EditorLoader title={title} query={query}>
      {(series, venues) => (
        <SeriesForm
          title={title}
          submitLabel="Save changes"
          series={series}
          venues={venues}
          defaultValues={series}
          onSubmit={saveSeries}
        />
      )}
    </EditorLoader>
  );
}
