import {
  type AnswerForMemberApiArg,
  api,
  type EventPage,
  eventPagesApi,
  type EventSummary,
  type RsvpStatus,
} from '@/api';

import type { AppThunk, RootState } from '../types';
import { isAnswerFor } from './commands';
import { waitForRunningQueries } from './runningQueries';
import { commandsRefused, selectOutboxItems } from './slice';
import type { AdvanceRsvpCommand, OutboxItem, RsvpCommand } from './types';

type RsvpItem = OutboxItem<RsvpCommand | AdvanceRsvpCommand>;

/** Returns the latest unsent or refused answer for `eventId`, of `memberId` or else the user. */
export function selectRsvpItem(
  state: RootState,
  eventId: number,
  memberId?: number,
): RsvpItem | undefined {
  return selectOutboxItems(state).findLast((item): item is RsvpItem =>
    isAnswerFor(item.command, eventId, memberId),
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
function updateCachedRsvps(
  eventIds: number[],
  update: (rsvp: RsvpStatus) => RsvpStatus,
): AppThunk<Promise<void>> {
  function updateEvent(event: EventSummary | null): void {
    if (event && eventIds.includes(event.id)) event.myRsvp = update(event.myRsvp);
  }
  function updatePages({ pages }: { pages: EventPage[] }): void {
    for (const { items } of pages) items.forEach(updateEvent);
  }
  return async (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = eventPagesApi.util;
    await dispatch(waitForRunningQueries());

    for (const eventId of eventIds) dispatch(updateQueryData('getEvent', { eventId }, updateEvent));
    for (const args of selectCachedArgsForQuery(getState(), 'getHome')) {
      dispatch(updateQueryData('getHome', args, ({ nextEvent }) => updateEvent(nextEvent)));
    }
    for (const args of selectCachedArgsForQuery(getState(), 'listEventPages')) {
      dispatch(updateQueryData('listEventPages', args, updatePages));
    }
  };
}

function sendMemberRsvp(args: AnswerForMemberApiArg): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const rsvp = await dispatch(
      api.endpoints.answerForMember.initiate(args, { track: false }),
    ).unwrap();
    await dispatch(waitForRunningQueries());
    dispatch(
      api.util.updateQueryData('getEvent', { eventId: args.eventId }, ({ attendees }) => {
        const attendee = attendees.find(({ id }) => id === args.memberId);
        if (attendee) attendee.rsvp = rsvp;
      }),
    );
  };
}

export function sendRsvp(
  { eventId, memberId, answer }: RsvpCommand,
  createdAt: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const rsvpRequest = { answer, ageMs: getAgeMs(createdAt) };
    if (memberId !== undefined) return dispatch(sendMemberRsvp({ eventId, memberId, rsvpRequest }));
    const rsvp = await dispatch(
      api.endpoints.answerEvent.initiate({ eventId, rsvpRequest }, { track: false }),
    ).unwrap();
    await dispatch(updateCachedRsvps([eventId], () => rsvp));
  };
}

export function sendAdvanceRsvp(
  { groupId, eventIds, answer }: AdvanceRsvpCommand,
  createdAt: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const advanceRsvpRequest = { eventIds, answer, ageMs: getAgeMs(createdAt) };
    const { appliedEventIds, skippedEvents } = await dispatch(
      api.endpoints.answerInAdvance.initiate({ advanceRsvpRequest }, { track: false }),
    ).unwrap();
    await dispatch(updateCachedRsvps(appliedEventIds, (rsvp) => applyAnswer(rsvp, answer)));
    dispatch(
      commandsRefused(
        skippedEvents.map(({ eventId, message }) => ({
          command: { kind: 'rsvp', groupId, eventId, answer },
          refusalMessage: message,
        })),
      ),
    );
  };
}
