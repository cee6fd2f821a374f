import { type ReactNode, useState } from 'react';

import { getErrorMessage, type SeriesListItem, useFinishSeriesMutation } from '@/api';
import { Button, ConfirmSheet, useToast } from '@/components';

export function FinishSeriesButton({ series }: { series: SeriesListItem }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [finishSeries, { isLoading, error, reset }] = useFinishSeriesMutation();
  const showToast = useToast();

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmFinish(): Promise<void> {
    const reply = await finishSeries({ seriesId: series.id });
    if (reply.error) return;
    closeSheet();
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
      <ConfirmSheet
        visible={isConfirming}
        title={`Finish ${series.name}?`}
        message="We’ll cancel the weeks still to come and tell the players. Results and standings are kept. This can’t be undone."
        confirmLabel="Finish series"
        cancelLabel="Keep playing"
        destructive
        loading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={confirmFinish}
        onClose={closeSheet}
      />
    </>
  );
}
