import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { UiProvider } from '@/components';
import { ServicesContext } from '@/services';

import { createTestServices } from './createTestServices';
import { FakeServer } from './FakeServer';

/** The `wrapper` for a component that is rendered without the store and the routes. */
export function ComponentProviders({ children }: PropsWithChildren): ReactNode {
  const [services] = useState(() => createTestServices(new FakeServer()));
  return (
    <ServicesContext value={services}>
      <UiProvider>{children}</UiProvider>
    </ServicesContext>
  );
}
