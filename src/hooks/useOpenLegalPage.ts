import { useServices } from '@/services';

import { useOpenLink } from './useOpenLink';

export type LegalPage = 'terms' | 'privacy' | 'support';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { httpClient } = useServices();
  const openLink = useOpenLink();
  return (page) => openLink(httpClient.getUri({ url: `/${page}` }));
}
