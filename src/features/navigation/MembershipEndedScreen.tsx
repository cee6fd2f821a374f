import type { ReactNode } from 'react';

import { EmptyState, ScrollScreen } from '@/components';
import { resetHistory } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';

export function MembershipEndedScreen(): ReactNode {
  return (
    <ScrollScreen header={<AppHeader title="Upcourt" left={null} />}>
      <EmptyState
        icon="exit-outline"
        iconTone="neutral"
        title="You are no longer in this group"
        message="If that’s a surprise, ask a captain to invite you again."
        action={{ label: 'Go to your groups', onPress: () => resetHistory('/groups') }}
      />
    </ScrollScreen>
  );
}
