import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { UiProvider } from '@/components';
import { type Services, ServicesContext } from '@/services';
import type { AppStore } from '@/store/createAppStore';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <UiProvider>{children}</UiProvider>
      </Provider>
    </ServicesContext>
  );
}
