import type { StandingResponse, StandingsSeries } from '@/api';

export function buildStanding(overrides: Partial<StandingResponse> = {}): StandingResponse {
  return {
    memberId: 1,
    displayName: 'Ana Ruiz',
    rank: 1,
    points: 2,
    played: 1,
    won: 1,
    lost: 0,
    setsWon: 2,
    setsLost: 0,
    gamesWon: 12,
    gamesLost: 7,
    winPercentage: 100,
    movement: 0,
    courtMovement: 0,
    nextCourtNumber: null,
    ...overrides,
  };
}

export function buildStandingsSeries(overrides: Partial<StandingsSeries> = {}): StandingsSeries {
  return {
    id: 1,
    name: 'Winter Ladder',
    format: 'ladder',
    status: 'active',
    latestWeekNumber: 4,
    ...overrides,
  };
}
