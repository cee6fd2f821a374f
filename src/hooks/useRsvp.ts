import { useEffect, useState } from 'react';

import type { Attendee, EventSummary, RsvpRequest, RsvpStatus } from '@/api';
import { selectIsOffline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { applyAnswer, selectRsvpItem } from '@/store/outbox/rsvps';
import { commandQueued } from '@/store/outbox/slice';
import type { OutboxItem } from '@/store/outbox/types';
import { playSuccessHaptic } from '@/utils/haptics';

/** An answer that is delivered within this time never shows a "Pending" badge. */
const badgeDelayMs = 1000;

interface Rsvp {
  /** The server's RSVP, overlaid with an answer that is still in the outbox. */
  rsvp: RsvpStatus;
  /** The outbox item to show a badge for. */
  unsentItem: OutboxItem | undefined;
  sendAnswer: (answer: RsvpRequest['answer']) => void;
}

function useIsDelayed(item: OutboxItem | undefined): boolean {
  const [delayedItemId, setDelayedItemId] = useState<string | null>(null);
  const isOffline = useAppSelector((state) => item !== undefined && selectIsOffline(state));
  // Keeps the badge from blinking off between the reconnection and the delivery.
  if (item && isOffline && item.id !== delayedItemId) setDelayedItemId(item.id);

  useEffect(() => {
    if (!item) return;
    const remainingMs = item.createdAt + badgeDelayMs - Date.now();
    const timer = setTimeout(() => setDelayedItemId(item.id), Math.max(0, remainingMs));
    return () => clearTimeout(timer);
  }, [item]);

  return item?.id === delayedItemId;
}

/** The user's own RSVP, or that of `attendee`, for whom a captain answers. */
export function useRsvp({ id: eventId, groupId, myRsvp }: EventSummary, attendee?: Attendee): Rsvp {
  const dispatch = useAppDispatch();
  const memberId = attendee?.id;
  const storedRsvp = attendee?.rsvp ?? myRsvp;
  const item = useAppSelector((state) => selectRsvpItem(state, eventId, memberId));
  const isDelayed = useIsDelayed(item);
  const isRefused = item?.status === 'refused';

  function sendAnswer(answer: RsvpRequest['answer']): void {
    playSuccessHaptic();
    dispatch(commandQueued({ kind: 'rsvp', groupId, eventId, memberId, answer }));
  }

  return {
    rsvp: item && !isRefused ? applyAnswer(storedRsvp, item.command.answer) : storedRsvp,
    unsentItem: isRefused || isDelayed ? item : undefined,
    sendAnswer,
  };
}
