import { useToast } from '@/components';
import { useServices } from '@/services';

/** Returns a function that opens the share sheet with `message`, and reports a failure. */
export function useShareText(): (message: string) => void {
  const { shareText } = useServices();
  const showToast = useToast();

  return async (message) => {
    try {
      await shareText(message);
    } catch {
      showToast('We couldn’t open sharing. Please try again.', { tone: 'error' });
    }
  };
}
