import type { RosterMember } from '@/api';

export function buildRosterMember(overrides: Partial<RosterMember> = {}): RosterMember {
  return {
    id: 1,
    displayName: 'Ana Ruiz',
    email: null,
    kind: 'account',
    role: 'player',
    isSub: false,
    rankingPoints: 0,
    joinedAt: '2026-11-03T10:00:00Z',
    ...overrides,
  };
}
