import type {
  CourtPlayer,
  MatchResponse,
  PlayedMatch,
  PlayerRecord,
  PublishedCourt,
  ResultResponse,
  ScorePair,
} from '@/api';

import { buildEventHeader } from './events';

/** The first is the signed-in user's member. */
const members = ['Ana Ruiz', 'Jonas Keller', 'Marco Bianchi', 'Lucía Ferrer'].map(
  (displayName, index) => ({ id: index + 1, displayName }),
);

/** Converts "6-3 6-4" to the API's sets. */
export function parseSets(score: string): ScorePair[] {
  return score.split(' ').map((set) => {
    const [a, b] = set.split('-');
    return { a: Number(a), b: Number(b) };
  });
}

export function buildResult(overrides: Partial<ResultResponse> = {}): ResultResponse {
  return {
    id: 1,
    assignmentId: 1,
    sets: parseSets('6-3 6-4'),
    tiebreak: null,
    outcome: 'completed',
    state: 'pending',
    submittedBy: { id: 3, displayName: 'Marco Bianchi' },
    rejectReason: null,
    ...overrides,
  };
}

export function buildCourtPlayers(subMemberId?: number): CourtPlayer[] {
  return members.map((member) => ({
    ...member,
    isSub: member.id === subMemberId,
    countsInStandings: member.id !== subMemberId,
  }));
}

export function buildFullCourt(overrides: Partial<PublishedCourt> = {}): PublishedCourt {
  return {
    id: 1,
    courtNumber: 1,
    sideA: [1, 2],
    sideB: [3, 4],
    players: buildCourtPlayers(),
    result: null,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<MatchResponse> = {}): MatchResponse {
  return {
    event: buildEventHeader(),
    courtNumber: 1,
    sideA: members.slice(0, 2),
    sideB: members.slice(2),
    result: buildResult(),
    ...overrides,
  };
}

export function buildPlayedMatch(overrides: Partial<PlayedMatch> = {}): PlayedMatch {
  return {
    ...buildMatch({ result: buildResult({ state: 'approved' }) }),
    memberId: 1,
    countsInStandings: true,
    nextCourtNumber: null,
    ...overrides,
  };
}

export function buildRecord(overrides: Partial<PlayerRecord> = {}): PlayerRecord {
  return {
    member: {
      id: 1,
      displayName: 'Ana Ruiz',
      role: 'captain',
      kind: 'account',
      isSub: false,
      isActive: true,
    },
    totals: {
      played: 1,
      won: 1,
      lost: 0,
      setsWon: 2,
      setsLost: 0,
      gamesWon: 12,
      gamesLost: 7,
      winPercentage: 100,
    },
    recentForm: [true],
    streakLength: 1,
    ranks: [],
    bestPartners: [],
    opponents: [],
    matches: { items: [buildPlayedMatch()], nextCursor: null },
    ...overrides,
  };
}
