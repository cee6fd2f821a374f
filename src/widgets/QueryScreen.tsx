import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components';

import { QueryContent, type ScreenQuery } from './QueryContent';

interface QueryScreenProps<Data> {
  query: ScreenQuery<Data>;
  /** The header of the loading and error states. */
  header: ReactNode;
  skeleton: ReactNode;
  /** Returns the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose list, form or footer depends on the data. Otherwise use `QueryContent`. */
export function QueryScreen<Data>({ header, ...props }: QueryScreenProps<Data>): ReactNode {
  return (
    <QueryContent
      {...props}
      renderFallback={(fallback) => <ScrollScreen header={header}>{fallback}</ScrollScreen>}
    />
  );
}
