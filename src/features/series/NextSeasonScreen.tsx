import { type ReactNode, useState } from 'react';

import { useGetSeriesQuery } from '@/api';
import { Banner, ListCard, SwitchRow } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';

import { EditorLoader } from './EditorLoader';
import { buildNextSeasonValues, isSeedable } from './nextSeason';
import { SeriesForm } from './SeriesForm';
import { useCreateSeries } from './useCreateSeries';

const title = 'Next season';

export function NextSeasonScreen(): ReactNode {
  const seriesId = useIdParam('seriesId');
  const query = useGetSeriesQuery({ seriesId });
  const createSeries = useCreateSeries();
  const [isSeeded, setIsSeeded] = useState(true);

  return (
    <EditorLoader title={title} query={query}>
      {(previous, venues) => (
        <SeriesForm
          title={title}
          submitLabel="Create series"
          venues={venues}
          defaultValues={buildNextSeasonValues(previous)}
          renderSeeding={(values) =>
            isSeedable(values) ? (
              <ListCard>
                <SwitchRow
                  title="Seed from last season"
                  subtitle={`The final standings of ${previous.name} set the first courts. New players follow.`}
                  value={isSeeded}
                  onChange={setIsSeeded}
                />
              </ListCard>
            ) : (
              <Banner
                message={`To seed the courts from the final standings of ${previous.name}, choose the Ranking rule under Courts.`}
              />
            )
          }
          onSubmit={(request) =>
            createSeries({
              ...request,
              seedSeriesId: isSeeded && isSeedable(request) ? seriesId : null,
            })
          }
        />
      )}
    </EditorLoader>
  );
}
