import type { HomeResponse, HomeTasks, NextEvent } from '@/api';

import { buildEventSummary } from './events';

export function buildNextEvent(overrides: Partial<NextEvent> = {}): NextEvent {
  return { ...buildEventSummary(), takenSpotCount: 10, myCourt: null, ...overrides };
}

export function buildHomeTasks(overrides: Partial<HomeTasks> = {}): HomeTasks {
  return {
    resultsToApprove: [],
    eventsToAssign: [],
    scoresToEnter: [],
    seriesToAnswer: null,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<HomeResponse> = {}): HomeResponse {
  return {
    nextEvent: buildNextEvent(),
    tasks: buildHomeTasks(),
    standing: null,
    lastMatch: null,
    setup: { hasVenue: true, hasSeries: true, hasPlayers: true },
    ...overrides,
  };
}
