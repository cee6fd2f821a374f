import type { OutboxCommand } from './types';

export function listAnsweredEventIds(command: OutboxCommand): number[] {
  if (command.kind === 'rsvp') return [command.eventId];
  return command.kind === 'advanceRsvp' ? command.eventIds : [];
}

/** Whether sending `newer` makes it unnecessary to send `older`. */
export function isSupersededBy(older: OutboxCommand, newer: OutboxCommand): boolean {
  if (older.kind === 'result' && newer.kind === 'result') {
    return older.request.assignmentId === newer.request.assignmentId;
  }
  return older.kind === 'rsvp' && listAnsweredEventIds(newer).includes(older.eventId);
}
