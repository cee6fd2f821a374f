import type { SagaIterator } from 'redux-saga';
import { throttle } from 'redux-saga/effects';

import { api } from '@/api';
import type { Services } from '@/services';

import { appForegrounded, socketConnected } from '../connectivity';
import { serverDataChanged } from '../freshness';
import { groupOpened } from '../session';
import type { AppThunk, SagaDependencies } from '../types';
import { listLinkedEntries, refreshEntry } from './entries';
import { fetchUpcomingEvents } from './upcomingEvents';

const minIntervalMs = 30_000;
const syncTriggers = [groupOpened, appForegrounded, socketConnected, serverDataChanged];

function syncCalendar({ calendar, crashReporter }: Services): AppThunk<Promise<void>> {
  function reportFailure(error: unknown): void {
    // A failed or aborted request rejects with a plain object, and the next sync repeats it.
    if (error instanceof Error) crashReporter.recordError(error);
  }

  return async (dispatch, getState) => {
    const groups = api.endpoints.listGroups.select()(getState()).data?.items ?? [];
    try {
      if (groups.length === 0 || !(await calendar.hasPermission())) return;
      const entries = await listLinkedEntries(calendar);
      for (const group of groups) {
        if (!entries.some(({ groupId }) => groupId === group.id)) continue;
        const events = await dispatch(fetchUpcomingEvents(group.id));
        for (const entry of entries) {
          const event = events.find(({ id }) => id === entry.eventId);
          if (event) await refreshEntry(calendar, entry, event).catch(reportFailure);
        }
      }
    } catch (error) {
      reportFailure(error);
    }
  };
}

/** Applies moves and cancellations to the entries that the user added. It never creates one. */
export function* watchCalendar({ services, dispatch }: SagaDependencies): SagaIterator {
  const actionTypes = syncTriggers.map(({ type }) => type);
  yield throttle(minIntervalMs, actionTypes, () => dispatch(syncCalendar(services)));
}
