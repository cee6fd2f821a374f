import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, ScreenHeader, ScrollScreen } from '@/components';

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Upcourt" />}>
      <EmptyState
        icon="compass-outline"
        title="That link is out"
        message="It doesn’t lead anywhere in this version of Upcourt."
        action={{ label: 'Back to Upcourt', onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
