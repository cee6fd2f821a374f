import type { ReactNode } from 'react';

import { useListVenuesQuery, type VenueResponse } from '@/api';
import { CardSkeleton } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { AppHeader } from '@/widgets/AppHeader';
import type { ScreenQuery } from '@/widgets/QueryContent';
import { QueryScreen } from '@/widgets/QueryScreen';

interface EditorLoaderProps<Data> {
  title: string;
  query: ScreenQuery<Data>;
  children: (data: Data, venues: VenueResponse[]) => ReactNode;
}

/** Renders an editor once the data of `query` and the group's venues have loaded. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  const venuesQuery = useListVenuesQuery({ groupId: useGroup().id });
  const fallbackProps = {
    header: <AppHeader title={title} />,
    skeleton: <CardSkeleton bodyHeight={240} />,
  };
  return (
    <QueryScreen {...fallbackProps} query={query}>
      {(data) => (
        <QueryScreen {...fallbackProps} query={venuesQuery}>
          {({ items }) => children(data, items)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
