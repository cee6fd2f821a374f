import { api, type EventSummary, type RsvpStatus } from '@/api';

import type { AppThunk, RootState } from '../types';
import { listAnsweredEventIds } from './commands';
import { selectOutboxItems } from './slice';
import type { AdvanceRsvpCommand, OutboxItem, RsvpCommand } from './types';

type RsvpItem = OutboxItem<RsvpCommand | AdvanceRsvpCommand>;

/** Returns the latest unsent or refused answer for `eventId`. */
export function selectRsvpItem(state: RootState, eventId: number): RsvpItem | undefined {
  return selectOutboxItems(state).findLast((item): item is RsvpItem =>
    listAnsweredEventIds(item.command).includes(eventId),
  );
}

/** Returns `rsvp` with `answer`. The spot that a changed answer gets is unknown until a refetch. */
export function applyAnswer(rsvp: RsvpStatus, answer: RsvpStatus['answer']): RsvpStatus {
  if (rsvp.answer === answer) return rsvp;
  return { answer, waitlistPosition: null, isStandby: false, courtNumber: null };
}

function getAgeMs(createdAt: number): number {
  return Math.max(0, Date.now() - createdAt);
}

/** Updates every cached copy of `eventIds`, so that no screen falls back to an older answer. */
function updateCachedRsvps(eventIds: number[], update: (rsvp: RsvpStatus) => RsvpStatus): AppThunk {
  function updateEvent(event: EventSummary): void {
    if (eventIds.includes(event.id)) event.myRsvp = update(event.myRsvp);
  }
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = api.util;
    for (const eventId of eventIds) dispatch(updateQueryData('getEvent', { eventId }, updateEvent));
    for (const endpoint of ['listGroupEvents', 'listSeriesEvents'] as const) {
      for (const args of selectCachedArgsForQuery(getState(), endpoint)) {
        dispatch(updateQueryData(endpoint, args, ({ items }) => items.forEach(updateEvent)));
      }
    }
  };
}

export function sendRsvp(
  { eventId, answer }: RsvpCommand,
  createdAt: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const rsvpRequest = { answer, ageMs: getAgeMs(createdAt) };
    const rsvp = await dispatch(
      api.endpoints.answerEvent.initiate({ eventId, rsvpRequest }, { track: false }),
    ).unwrap();
    dispatch(updateCachedRsvps([eventId], () => rsvp));
  };
}

export function sendAdvanceRsvp(
  { eventIds, answer }: AdvanceRsvpCommand,
  createdAt: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const advanceRsvpRequest = { eventIds, answer, ageMs: getAgeMs(createdAt) };
    const { appliedEventIds } = await dispatch(
      api.endpoints.answerInAdvance.initiate({ advanceRsvpRequest }, { track: false }),
    ).unwrap();
    dispatch(updateCachedRsvps(appliedEventIds, (rsvp) => applyAnswer(rsvp, answer)));
  };
}
