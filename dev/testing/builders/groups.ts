import type { GroupList, GroupListItem } from '@/api';

export function buildGroup(overrides: Partial<GroupListItem> = {}): GroupListItem {
  return {
    id: 1,
    name: 'Riverside Padel',
    sport: 'padel',
    description: '',
    inviteCode: 'K7M4QX',
    myMemberId: 1,
    myRole: 'captain',
    memberCount: 12,
    nextEventStartsAt: null,
    ...overrides,
  };
}

export function buildGroupList(items: GroupListItem[] = [buildGroup()]): GroupList {
  return { items };
}
