import type { ReactNode } from 'react';

import { StackLayout } from '@/features/navigation/StackLayout';
import { PushResponseHandler } from '@/features/notifications/PushResponseHandler';

export { ErrorFallback as ErrorBoundary } from '@/components';

export default function SignedInLayout(): ReactNode {
  return (
    <>
      <StackLayout />
      <PushResponseHandler />
    </>
  );
}
