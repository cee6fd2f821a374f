import { type ErrorBoundaryProps, useCanGoBack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/services';

import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { ErrorState } from './ErrorState';

/** Reports a render error and offers a retry. A route exports it as `ErrorBoundary`. */
export function ErrorFallback({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  const canGoBack = useCanGoBack();

  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <ScrollScreen header={<ScreenHeader title="Upcourt" left={canGoBack ? undefined : null} />}>
      <ErrorState
        title="Something went wrong"
        message="This screen ran into a problem. Try again, or restart Upcourt if it keeps happening."
        onRetry={retry}
      />
    </ScrollScreen>
  );
}
