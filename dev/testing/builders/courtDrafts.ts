import type { CourtDraft, DraftCourt, DraftPlayer } from '@/api';

import { buildEventHeader } from './events';

/** The display names of members 1 to 8. */
const names = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn', 'Gus', 'Hal'];

export function buildDraftPlayer(id: number, overrides: Partial<DraftPlayer> = {}): DraftPlayer {
  return {
    id,
    displayName: names[id - 1] ?? `Player ${id}`,
    isSub: false,
    isIn: true,
    waitlistPosition: null,
    earnedCourtNumber: null,
    previousCourtNumber: null,
    ...overrides,
  };
}

export function buildDraftCourt(courtNumber: number, sideA: number[], sideB: number[]): DraftCourt {
  return { id: courtNumber, courtNumber, sideA, sideB, isLocked: false };
}

/** An unpublished singles draft: Ana against Ben on court 1, Cleo against Dan on court 2. */
export function buildCourtDraft(overrides: Partial<CourtDraft> = {}): CourtDraft {
  const courts = overrides.courts ?? [buildDraftCourt(1, [1], [2]), buildDraftCourt(2, [3], [4])];
  const memberIds = courts.flatMap((court) => [...court.sideA, ...court.sideB]);
  return {
    event: buildEventHeader({ playType: 'singles' }),
    version: 0,
    assignRule: 'ranking',
    hasStarted: false,
    courts,
    publishedCourts: null,
    players: memberIds.map((id) => buildDraftPlayer(id)),
    previousPairs: [],
    ...overrides,
  };
}
