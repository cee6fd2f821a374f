import type { GroupList, GroupListItem } from '@/api';

export function buildGroup(overrides: Partial<GroupListItem> = {}): GroupListItem {
  return {
    id: 1,
    name: 'Riverside Padel',
    sport: 'padel',
    description: '',
    inviteCode: 'K7M4QX',
    inviteUrl: 'https://upcourt.example/join/K7M4QX',
    myMemberId: 1,
    myRole: 'captain',
    memberCount: 12,
    unreadCount: 0,
    nextEventStartsAt: null,
    ...overrides,
  };
}

export function buildGroupList(
  items: GroupListItem[] = [buildGroup()],
  overrides: Partial<GroupList> = {},
): GroupList {
  return { items, invitations: [], removalNotices: [], unreadNotificationCount: 0, ...overrides };
}
