import { type ReactNode, useState } from 'react';

import { type SeriesListItem, useFinishSeriesMutation } from '@/api';
import { Button, useToast } from '@/components';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';

export function FinishSeriesButton({ series }: { series: SeriesListItem }): ReactNode {
  const [finishSeries] = useFinishSeriesMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useToast();

  async function confirmFinish(): Promise<void> {
    await finishSeries({ seriesId: series.id }).unwrap();
    showToast('Series finished');
  }

  return (
    <>
      <Button
        label="Finish"
        aria-label={`Finish ${series.name}`}
        icon="flag-outline"
        variant="neutral"
        compact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        visible={isConfirming}
        title={`Finish ${series.name}?`}
        message="We’ll cancel the weeks still to come and tell the players. Results and standings are kept. This can’t be undone."
        confirmLabel="Finish series"
        cancelLabel="Keep playing"
        destructive
        onConfirm={confirmFinish}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
