import type { ReactNode } from 'react';

import { useGetEventQuery } from '@/api';
import { CardSkeleton, ScrollScreen } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useIdParam } from '@/hooks/useIdParam';
import { useIsQueryCurrent } from '@/hooks/useIsQueryCurrent';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';
import { getScoreAction } from '@/widgets/scoreAccess';

import { ReadOnlyScore } from './ReadOnlyScore';
import { ScoreForm } from './ScoreForm';

const header = <AppHeader title="Score" />;

export function ResultEntryScreen(): ReactNode {
  const group = useGroup();
  const assignmentId = useIdParam('assignmentId');
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  const court = query.currentData?.courts.find(({ id }) => id === assignmentId);
  // An event that was cached before its courts were published also lacks the court.
  const isEventUsable = useIsQueryCurrent(query) || court !== undefined;

  return (
    <QueryScreen
      query={isEventUsable ? query : { ...query, currentData: undefined }}
      header={header}
      skeleton={<CardSkeleton bodyHeight={160} />}
    >
      {(event) => {
        const action = court && getScoreAction(event, court, group);
        if (court && action) return <ScoreForm event={event} court={court} action={action} />;
        return (
          <ScrollScreen header={header} onRefresh={query.refetch}>
            <ReadOnlyScore event={event} court={court} />
          </ScrollScreen>
        );
      }}
    </QueryScreen>
  );
}
