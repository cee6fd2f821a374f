import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { membershipEnded, signedIn, signedOut } from '../session';
import { haveCommonRsvp, isSupersededBy } from './commands';
import type { OutboxCommand, OutboxItem } from './types';

interface OutboxState {
  /** Items outlive a rejected token, and are sent only if the same user signs in again. */
  ownerUserId: number | null;
  items: OutboxItem[];
}

export type AttemptOutcome =
  { type: 'accepted' } | { type: 'retryable' } | { type: 'refused'; message: string };

interface Attempt {
  itemId: string;
  durationMs: number;
  outcome: AttemptOutcome;
}

const initialState: OutboxState = { ownerUserId: null, items: [] };

function removeItem(state: OutboxState, itemId: string): void {
  state.items = state.items.filter((item) => item.id !== itemId);
}

/**
 * The server dates an RSVP as receipt time minus `ageMs`, which is up to `durationMs` after its
 * tap. A later answer that was tapped within that interval would be refused as the older one.
 */
function postdateLaterAnswers(state: OutboxState, sentItem: OutboxItem, durationMs: number): void {
  for (const item of state.items.slice(state.items.indexOf(sentItem) + 1)) {
    if (haveCommonRsvp(sentItem.command, item.command)) {
      item.createdAt = Math.max(item.createdAt, sentItem.createdAt + durationMs + 1);
    }
  }
}

/** An advance RSVP becomes one item per event, so that a later answer replaces only its own. */
function buildRefusedItems(item: OutboxItem, refusalMessage: string): OutboxItem[] {
  const refusedItem: OutboxItem = { ...item, status: 'refused', refusalMessage };
  if (item.command.kind !== 'advanceRsvp') return [refusedItem];
  const { groupId, eventIds, answer } = item.command;
  return eventIds.map((eventId) => ({
    ...refusedItem,
    id: `${item.id}-${eventId}`,
    command: { kind: 'rsvp', groupId, eventId, answer },
  }));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    commandQueued: {
      prepare: (command: OutboxCommand) => ({
        payload: { id: nanoid(), command, createdAt: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<Pick<OutboxItem, 'id' | 'command' | 'createdAt'>>) {
        state.items = state.items.filter(
          (item) => item.status === 'sending' || !isSupersededBy(item.command, payload.command),
        );
        state.items.push({ ...payload, status: 'queued', refusalMessage: null });
      },
    },
    /** Adds the parts that the server refused of a command that it otherwise accepted. */
    commandsRefused: {
      prepare: (refusals: Pick<OutboxItem, 'command' | 'refusalMessage'>[]) => ({
        payload: refusals.map((refusal) => ({ ...refusal, id: nanoid(), createdAt: Date.now() })),
      }),
      reducer(state, { payload }: PayloadAction<Omit<OutboxItem, 'status'>[]>) {
        // They precede the queued items, which hold newer answers.
        for (const item of payload) state.items.unshift({ ...item, status: 'refused' });
      },
    },
    itemRetried: {
      prepare: (item: OutboxItem) => ({ payload: { ...item, createdAt: Date.now() } }),
      reducer(state, { payload }: PayloadAction<OutboxItem>) {
        removeItem(state, payload.id);
        state.items.push({ ...payload, status: 'queued', refusalMessage: null });
      },
    },
    itemDiscarded(state, action: PayloadAction<string>) {
      removeItem(state, action.payload);
    },
    attemptStarted(state, action: PayloadAction<string>) {
      const item = state.items.find(({ id }) => id === action.payload);
      if (!item) return;
      item.status = 'sending';
      // A refusal that arrived after `item` was queued must not outlast it and offer a retry.
      state.items = state.items.filter(
        ({ status, command }) => status !== 'refused' || !isSupersededBy(command, item.command),
      );
    },
    attemptEnded(state, { payload: { itemId, durationMs, outcome } }: PayloadAction<Attempt>) {
      const item = state.items.find(({ id }) => id === itemId);
      if (!item) return;
      postdateLaterAnswers(state, item, durationMs);
      if (outcome.type === 'accepted') {
        removeItem(state, itemId);
      } else if (outcome.type === 'refused') {
        state.items.splice(
          state.items.indexOf(item),
          1,
          ...buildRefusedItems(item, outcome.message),
        );
      } else {
        item.status = 'queued';
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(membershipEnded, (state, { payload: groupId }) => {
        state.items = state.items.filter((item) => item.command.groupId !== groupId);
      })
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { user } }) =>
        state.ownerUserId === user.id ? state : { ...initialState, ownerUserId: user.id },
      );
  },
  selectors: {
    selectOutboxItems: (state) => state.items,
    selectNextItem: (state) => state.items.find((item) => item.status !== 'refused'),
  },
});

export const {
  commandQueued,
  commandsRefused,
  itemRetried,
  itemDiscarded,
  attemptStarted,
  attemptEnded,
} = outboxSlice.actions;
export const { selectOutboxItems, selectNextItem } = outboxSlice.selectors;
