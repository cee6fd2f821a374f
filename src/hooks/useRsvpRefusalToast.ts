import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useToast } from '@/components';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxItems } from '@/store/outbox/slice';
import type { OutboxItem } from '@/store/outbox/types';
import type { RootState } from '@/store/types';

function selectRefusedRsvps(state: RootState): OutboxItem[] {
  return selectOutboxItems(state).filter(
    ({ status, command }) => status === 'refused' && command.kind === 'rsvp',
  );
}

/** Announces refused and skipped answers, whose events may no longer be on screen. */
export function useRsvpRefusalToast(): void {
  const showToast = useToast();
  const items = useAppSelector(selectRefusedRsvps, shallowEqual);
  const announcedItems = useRef(items);

  useEffect(() => {
    const newItems = items.filter(
      ({ id }) => !announcedItems.current.some((item) => item.id === id),
    );
    announcedItems.current = items;
    if (newItems.length === 0) return;
    const subject =
      newItems.length === 1 ? '1 answer wasn’t' : `${newItems.length} answers weren’t`;
    const reasons = new Set(newItems.map(({ refusalMessage }) => refusalMessage));
    showToast([`${subject} saved.`, ...reasons].join(' '), { tone: 'error' });
  }, [items, showToast]);
}
