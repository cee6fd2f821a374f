import { Linking } from 'react-native';

import { useToast } from '@/components';

export function useOpenLink(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast('We couldn’t open that link.', { tone: 'error' }));
  };
}
