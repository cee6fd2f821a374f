import { type ReactNode, useState } from 'react';

import { useGetSeriesEditorQuery } from '@/api';
import { FormSkeleton } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { buildNextSeasonValues, isSeedable } from './nextSeason';
import { SeedingOption } from './SeedingOption';
import { SeriesForm } from './SeriesForm';
import { useCreateSeries } from './useCreateSeries';

const title = 'Next season';

export function NextSeasonScreen(): ReactNode {
  const seriesId = useIdParam('seriesId');
  const query = useGetSeriesEditorQuery({ seriesId });
  const createSeries = useCreateSeries();
  const [isSeeded, setIsSeeded] = useState(true);

  return (
    <QueryScreen
      query={query}
      header={<AppHeader title={title} />}
      skeleton={<FormSkeleton fieldCount={6} />}
    >
      {({ series, venues }) => (
        <SeriesForm
          title={title}
          submitLabel="Create series"
          venues={venues}
          defaultValues={buildNextSeasonValues(series)}
          renderSeeding={(values) => (
            <SeedingOption
              seedSeriesName={series.name}
              isAvailable={isSeedable(values)}
              value={isSeeded}
              onChange={setIsSeeded}
            />
          )}
          onSubmit={(request) =>
            createSeries({
              ...request,
              seedSeriesId: isSeeded && isSeedable(request) ? seriesId : null,
            })
          }
        />
      )}
    </QueryScreen>
  );
}
