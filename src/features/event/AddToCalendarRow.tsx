import type { ReactNode } from 'react';

import type { EventSummary } from '@/api';
import { Icon, ListRow, Spinner } from '@/components';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';

export function AddToCalendarRow({ event }: { event: EventSummary }): ReactNode {
  const { addEvents, isAdding } = useAddToCalendar(async () => [event]);
  return (
    <ListRow
      aria-label="Add to calendar"
      icon="calendar-outline"
      title="Add to calendar"
      trailing={isAdding ? <Spinner /> : <Icon name="add" />}
      showChevron={false}
      disabled={isAdding}
      onPress={addEvents}
    />
  );
}
