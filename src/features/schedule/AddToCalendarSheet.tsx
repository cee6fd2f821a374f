import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { useGroup } from '@/hooks/useGroup';
import { fetchUpcomingEvents } from '@/store/calendar/upcomingEvents';
import { useAppDispatch } from '@/store/hooks';

interface AddToCalendarSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function AddToCalendarSheet({ visible, onClose }: AddToCalendarSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const group = useGroup();
  const { addEvents, isAdding } = useAddToCalendar(async () => {
    const events = await dispatch(fetchUpcomingEvents(group.id));
    return events.filter(({ state, myRsvp }) => state !== 'cancelled' && myRsvp.answer === 'in');
  });

  return (
    <ConfirmSheet
      visible={visible}
      title="Add to your calendar"
      message="Every upcoming event that you’re in for goes into your phone’s calendar. If one moves or is cancelled, it’s updated the next time you open Upcourt."
      confirmLabel="Add my events"
      loading={isAdding}
      onConfirm={() => addEvents().then(onClose)}
      onClose={onClose}
    />
  );
}
