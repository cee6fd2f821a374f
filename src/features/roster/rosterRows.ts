import type { Roster, RosterMember, SentInvitation } from '@/api';
import { formatCount } from '@/utils/numbers';
import { matchesSearch } from '@/utils/search';

export type RosterFilter = 'all' | 'captains' | 'subs' | 'invited';

type RosterEntry =
  { type: 'member'; member: RosterMember } | { type: 'invitation'; invitation: SentInvitation };

export type RosterRow =
  { type: 'heading'; title: string } | (RosterEntry & { isFirst: boolean; isLast: boolean });

const memberPredicates: Record<RosterFilter, (member: RosterMember) => boolean> = {
  all: () => true,
  captains: (member) => member.role === 'captain',
  subs: (member) => member.isSub,
  invited: () => false,
};

function buildSection(title: string, entries: RosterEntry[]): RosterRow[] {
  if (entries.length === 0) return [];
  const rows = entries.map((entry, index) => ({
    ...entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'heading', title }, ...rows];
}

/** Returns the matching members, then the matching invitations, each below a heading. */
export function buildRosterRows(
  roster: Roster,
  filter: RosterFilter,
  searchText: string,
): RosterRow[] {
  const members = roster.items
    .filter(memberPredicates[filter])
    .filter(({ displayName, email }) => matchesSearch(`${displayName} ${email ?? ''}`, searchText))
    .map((member): RosterEntry => ({ type: 'member', member }));
  const invitations = (filter === 'all' || filter === 'invited' ? roster.invitations : [])
    .filter(({ inviteeName, email }) => matchesSearch(`${inviteeName ?? ''} ${email}`, searchText))
    .map((invitation): RosterEntry => ({ type: 'invitation', invitation }));
  return [
    ...buildSection(formatCount(members.length, 'member'), members),
    ...buildSection(formatCount(invitations.length, 'pending invitation'), invitations),
  ];
}

export function getRowKey(row: RosterRow): string {
  if (row.type === 'heading') return row.title;
  return row.type === 'member' ? `member-${row.member.id}` : `invitation-${row.invitation.id}`;
}
