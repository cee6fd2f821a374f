import type { RsvpRequest, SubmitResultRequest } from '@/api';

export interface RsvpCommand {
  kind: 'rsvp';
  groupId: number;
  eventId: number;
  /** Set when a captain answers for another member. */
  memberId?: number;
  answer: RsvpRequest['answer'];
}

export interface AdvanceRsvpCommand {
  kind: 'advanceRsvp';
  groupId: number;
  eventIds: number[];
  answer: RsvpRequest['answer'];
}

export interface ResultCommand {
  kind: 'result';
  groupId: number;
  eventId: number;
  request: Omit<SubmitResultRequest, 'clientId'>;
}

export interface MessageCommand {
  kind: 'message';
  groupId: number;
  threadId: number;
  text: string;
}

/** A write that works offline. Commands are stored on the phone: a new shape needs a migration. */
export type OutboxCommand = RsvpCommand | AdvanceRsvpCommand | ResultCommand | MessageCommand;

export interface OutboxItem<Command extends OutboxCommand = OutboxCommand> {
  /** Also the `clientId` with which the server recognizes a repeated request. */
  id: string;
  command: Command;
  /** Milliseconds since the epoch. */
  createdAt: number;
  status: 'queued' | 'sending' | 'refused';
  /** The server's reason, while `status` is `refused`. */
  refusalMessage: string | null;
}
