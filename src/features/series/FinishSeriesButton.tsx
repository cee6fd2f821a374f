import type { ReactNode } from 'react';

import { type SeriesListItem, useFinishSeriesMutation } from '@/api';
import { Button, ConfirmSheet } from '@/components';
import { useConfirmation } from '@/hooks/useConfirmation';

export function FinishSeriesButton({ series }: { series: SeriesListItem }): ReactNode {
  const [finishSeries] = useFinishSeriesMutation();
  const { openSheet, sheetProps } = useConfirmation(
    () => finishSeries({ seriesId: series.id }).unwrap(),
    'Series finished',
  );

  return (
    <>
      <Button
        label="Finish"
        aria-label={`Finish ${series.name}`}
        icon="flag-outline"
        variant="neutral"
        compact
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Finish ${series.name}?`}
        message="We’ll cancel the weeks still to come and tell the players. Results and standings are kept. This can’t be undone."
        confirmLabel="Finish series"
        cancelLabel="Keep playing"
        destructive
      />
    </>
  );
}
