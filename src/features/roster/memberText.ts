import type { RosterMember, SentInvitation } from '@/api';
import { formatShortDate } from '@/utils/dates';

/** Says how `member` takes part without the app. Null for a member with an account. */
export function describeMemberKind(
  member: RosterMember,
  invitation: SentInvitation | undefined,
): string | null {
  if (member.kind === 'account') return null;
  if (member.kind === 'email')
    return 'Gets invitations, courts and results by email, and answers from there.';
  return invitation
    ? `Invited at ${invitation.email}. A captain answers for them until they accept.`
    : 'Gets no messages from Upcourt. A captain answers for them.';
}

export function describeInvitation({ inviteeName, email, sentAt }: SentInvitation): string {
  const sentText = `Sent ${formatShortDate(sentAt)}`;
  return inviteeName === null ? sentText : `${sentText} to ${email}`;
}
