import type { ReactNode } from 'react';

import { useGetEventQuery } from '@/api';
import { useIdParam } from '@/hooks/useIdParam';

import { ChangeEventForm } from './ChangeEventForm';
import { EditorLoader } from './EditorLoader';

const title = 'Change event';

export function ChangeEventScreen(): ReactNode {
  const query = useGetEventQuery({ eventId: useIdParam('eventId') });
  return (
    <EditorLoader title={title} query={query}>
      {(event, venues) => <ChangeEventForm title={title} event={event} venues={venues} />}
    </EditorLoader>
  );
}
