import { sendMessage } from '../chat/requests';
import type { AppThunk } from '../types';
import { sendResult } from './results';
import { sendAdvanceRsvp, sendRsvp } from './rsvps';
import type { OutboxItem } from './types';

/** Sends `item` and writes the reply to the cache. Rejects with an ApiError. */
export function sendItem({ id, command, createdAt }: OutboxItem): AppThunk<Promise<void>> {
  switch (command.kind) {
    case 'rsvp':
      return sendRsvp(command, createdAt);
    case 'advanceRsvp':
      return sendAdvanceRsvp(command, createdAt);
    case 'result':
      return sendResult(command, id);
    case 'message':
      return sendMessage(command, { clientId: id, text: command.text });
  }
}
