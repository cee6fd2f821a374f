import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, delay, take, takeLatest } from 'redux-saga/effects';

import { api, eventPagesApi } from '@/api';

import { appForegrounded } from './connectivity';
import { selectIsRequestFresh, serverDataChanged } from './freshness';
import { groupOpened, selectLastGroupId } from './session';
import type { AppDispatch, AppThunk, SagaDependencies } from './types';

const prefetchedEventCount = 3;
/** Lets the requests of the visible screen finish first. */
const startDelayMs = 2_000;
const minIntervalMs = 30_000;

const { getEvent, getGroupStandings, getHome } = api.endpoints;
const { listEventPages } = eventPagesApi.endpoints;

/** Refetches the stale ones among Home, Schedule, Standings and the next events of `groupId`. */
function prefetchGroup(groupId: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectLastGroupId(state) !== groupId) return;

    function buildOptions({ requestId }: { requestId?: string }): {
      subscribe: false;
      forceRefetch: boolean;
    } {
      return { subscribe: false, forceRefetch: !selectIsRequestFresh(state, requestId) };
    }

    const group = { groupId };
    const upcoming = { groupId, period: 'upcoming' } as const;
    void dispatch(getHome.initiate(group, buildOptions(getHome.select(group)(state))));
    void dispatch(
      getGroupStandings.initiate(group, buildOptions(getGroupStandings.select(group)(state))),
    );
    const { data: schedule } = await dispatch(
      listEventPages.initiate(upcoming, buildOptions(listEventPages.select(upcoming)(state))),
    );

    const events = schedule?.pages[0]?.items.filter((event) => event.state !== 'cancelled') ?? [];
    for (const { id: eventId } of events.slice(0, prefetchedEventCount)) {
      void dispatch(
        getEvent.initiate({ eventId }, buildOptions(getEvent.select({ eventId })(state))),
      );
    }
  };
}

function* keepGroupCached(dispatch: AppDispatch, groupId: number): SagaIterator {
  const changes = yield actionChannel(
    [serverDataChanged.type, appForegrounded.type],
    buffers.sliding(1),
  );
  try {
    while (true) {
      yield delay(startDelayMs);
      yield call(() => dispatch(prefetchGroup(groupId)));
      yield delay(minIntervalMs);
      yield take(changes);
    }
  } finally {
    changes.close();
  }
}

/** Keeps the open group usable offline, including the screens that the user has not visited. */
export function* watchPrefetch({ dispatch }: SagaDependencies): SagaIterator {
  yield takeLatest(groupOpened, ({ payload }) => keepGroupCached(dispatch, payload));
}
