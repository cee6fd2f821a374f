import type { OutboxCommand } from './types';

/** Whether `command` answers `eventId` for `memberId`, which is undefined for the user. */
export function isAnswerFor(command: OutboxCommand, eventId: number, memberId?: number): boolean {
  if (command.kind === 'rsvp') return command.eventId === eventId && command.memberId === memberId;
  return (
    command.kind === 'advanceRsvp' && memberId === undefined && command.eventIds.includes(eventId)
  );
}

/** Whether both commands answer one event for the same member. */
export function haveCommonRsvp(first: OutboxCommand, second: OutboxCommand): boolean {
  if (first.kind === 'rsvp') return isAnswerFor(second, first.eventId, first.memberId);
  return first.kind === 'advanceRsvp' && first.eventIds.some((id) => isAnswerFor(second, id));
}

/** Whether sending `newer` makes it unnecessary to send `older`. */
export function isSupersededBy(older: OutboxCommand, newer: OutboxCommand): boolean {
  if (older.kind === 'result' && newer.kind === 'result') {
    return older.request.assignmentId === newer.request.assignmentId;
  }
  return older.kind === 'rsvp' && haveCommonRsvp(older, newer);
}
