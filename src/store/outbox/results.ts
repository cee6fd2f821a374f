import { api, type PublishedCourt, type ResultResponse } from '@/api';

import type { AppThunk, RootState } from '../types';
import { waitForRunningQueries } from './runningQueries';
import { selectOutboxItems } from './slice';
import type { OutboxItem, ResultCommand } from './types';

/** Returns the latest unsent or refused score for the court `assignmentId`. */
export function selectResultItem(
  state: RootState,
  assignmentId: number,
): OutboxItem<ResultCommand> | undefined {
  return selectOutboxItems(state).findLast(
    (item): item is OutboxItem<ResultCommand> =>
      item.command.kind === 'result' && item.command.request.assignmentId === assignmentId,
  );
}

/** Whether a score for the court `assignmentId` is queued or in flight. */
function selectHasQueuedResult(state: RootState, assignmentId: number): boolean {
  const item = selectResultItem(state, assignmentId);
  return item !== undefined && item.status !== 'refused';
}

/** Returns the stored result of `court`, unless a score that is waiting to be sent supersedes it. */
export function selectVisibleResult(
  state: RootState,
  court: PublishedCourt,
): ResultResponse | null {
  return selectHasQueuedResult(state, court.id) ? null : court.result;
}

export function sendResult(
  { eventId, request }: ResultCommand,
  clientId: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const submitResultRequest = { ...request, clientId };
    const result = await dispatch(
      api.endpoints.submitResult.initiate({ submitResultRequest }, { track: false }),
    ).unwrap();
    await dispatch(waitForRunningQueries());
    dispatch(
      api.util.updateQueryData('getEvent', { eventId }, (event) => {
        const court = event.courts.find(({ id }) => id === result.assignmentId);
        if (court) court.result = result;
      }),
    );
  };
}
