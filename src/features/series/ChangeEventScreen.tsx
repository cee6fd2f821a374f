import type { ReactNode } from 'react';

import { useGetEventEditorQuery } from '@/api';
import { FormSkeleton } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { ChangeEventForm } from './ChangeEventForm';

const title = 'Change event';

export function ChangeEventScreen(): ReactNode {
  const query = useGetEventEditorQuery({ eventId: useIdParam('eventId') });
  return (
    <QueryScreen
      query={query}
      header={<AppHeader title={title} />}
      skeleton={<FormSkeleton fieldCount={4} />}
    >
      {(editor) => <ChangeEventForm title={title} {...editor} />}
    </QueryScreen>
  );
}
