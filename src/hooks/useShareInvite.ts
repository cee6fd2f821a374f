import { useToast } from '@/components';
import { useServices } from '@/services';

import { useGroup } from './useGroup';

/** Returns a function that opens the share sheet with the current group's invite link and code. */
export function useShareInvite(): () => void {
  const { name, inviteCode, inviteUrl } = useGroup();
  const { shareText } = useServices();
  const showToast = useToast();

  return async function shareInvite(): Promise<void> {
    try {
      await shareText(`Join ${name} on Upcourt with the code ${inviteCode}: ${inviteUrl}`);
    } catch {
      showToast('We couldn’t open sharing. Please try again.', { tone: 'error' });
    }
  };
}
