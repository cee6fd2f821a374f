import type { ReactNode } from 'react';

import { useGetCourtDraftQuery } from '@/api';
import { CardSkeleton, CourtIllustration, EmptyState, ScrollScreen } from '@/components';
import { useEventMessages } from '@/hooks/useEventMessages';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { CourtEditor } from './CourtEditor';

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
  />
);

function NobodyInState({ eventId }: { eventId: number }): ReactNode {
  const { sport } = useGroup();
  const { remindMembers, isReminding, callSubs } = useEventMessages(eventId);
  return (
    <EmptyState
      illustration={<CourtIllustration sport={sport} />}
      title="Nobody’s in yet"
      message="You can assign the courts as soon as players answer."
      action={{ label: 'Remind players', onPress: remindMembers, loading: isReminding }}
      secondaryAction={{ label: 'Call subs', onPress: callSubs }}
    />
  );
}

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
