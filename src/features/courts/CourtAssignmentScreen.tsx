import type { ReactNode } from 'react';

import { useGetCourtDraftQuery } from '@/api';
import { CardSkeleton, EmptyState, ScrollScreen } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { navigateBack } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { CourtEditor } from './CourtEditor';
import { NobodyInState } from './NobodyInState';

const title = 'Assign courts';

const skeleton = (
  <>
    <CardSkeleton bodyHeight={132} />
    <CardSkeleton bodyHeight={132} />
  </>
);

const cancelledState = (
  <EmptyState
    icon="close-circle-outline"
    iconTone="neutral"
    title="This event was cancelled"
    message="There are no courts to assign."
    action={{ label: 'Go back', onPress: navigateBack }}
  />
);

export function CourtAssignmentScreen(): ReactNode {
  const eventId = useIdParam('eventId');
  const query = useGetCourtDraftQuery({ eventId });
  const header = <AppHeader title={title} />;
  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(draft) => {
        const isCancelled = draft.event.state === 'cancelled';
        if (!isCancelled && draft.players.length > 0)
          return (
            <CourtEditor key={eventId} title={title} draft={draft} onRefresh={query.refetch} />
          );
        return (
          <ScrollScreen header={header} onRefresh={query.refetch}>
            {isCancelled ? cancelledState : <NobodyInState eventId={eventId} />}
          </ScrollScreen>
        );
      }}
    </QueryScreen>
  );
}
