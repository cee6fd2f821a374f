import { useState } from 'react';
import { Linking } from 'react-native';

import { type EventSummary, isApiError } from '@/api';
import { useToast } from '@/components';
import { useServices } from '@/services';
import { upsertEntries } from '@/store/calendar/entries';
import { formatCount } from '@/utils/numbers';

interface AddToCalendar {
  addEvents: () => Promise<void>;
  isAdding: boolean;
}

/** Adds the result of `loadEvents` to the phone's calendar, and reports the outcome in a toast. */
export function useAddToCalendar(loadEvents: () => Promise<EventSummary[]>): AddToCalendar {
  const { calendar } = useServices();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);

  async function saveEvents(events: EventSummary[]): Promise<void> {
    if (events.length === 0) {
      return showToast('You’re not In for any upcoming events yet.', { tone: 'info' });
    }
    if (!(await calendar.requestPermission())) {
      return showToast('Allow Upcourt full calendar access in Settings, then try again.', {
        tone: 'error',
        action: { label: 'Settings', onPress: () => Linking.openSettings() },
      });
    }
    const createdCount = await upsertEntries(calendar, events);
    if (createdCount === 0) showToast('Already in your calendar', { tone: 'info' });
    else showToast(`${formatCount(createdCount, 'event')} added to your calendar`);
  }

  async function addEvents(): Promise<void> {
    setIsAdding(true);
    try {
      await saveEvents(await loadEvents());
    } catch (error) {
      const message = isApiError(error)
        ? error.message
        : 'We couldn’t save to your calendar. Please try again.';
      showToast(message, { tone: 'error' });
    }
    setIsAdding(false);
  }

  return { addEvents, isAdding };
}
