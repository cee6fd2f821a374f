import { useGroup } from './useGroup';
import { useShareText } from './useShareText';

/** Returns a function that opens the share sheet with the current group's invite link and code. */
export function useShareInvite(): () => void {
  const { name, inviteCode, inviteUrl } = useGroup();
  const shareText = useShareText();
  return () => shareText(`Join ${name} on Upcourt with the code ${inviteCode}: ${inviteUrl}`);
}
