import type { EventDetail, EventHeader, EventSummary, RsvpStatus } from '@/api';

export function buildRsvp(overrides: Partial<RsvpStatus> = {}): RsvpStatus {
  return {
    answer: 'none',
    waitlistPosition: null,
    isStandby: false,
    courtNumber: null,
    ...overrides,
  };
}

export function buildEventHeader(overrides: Partial<EventHeader> = {}): EventHeader {
  return {
    id: 1,
    groupId: 1,
    seriesId: 1,
    seriesName: 'Winter Ladder',
    playType: 'doubles',
    weekNumber: 5,
    weekCount: 10,
    startsAt: '2027-01-12T19:00:00+01:00',
    endsAt: '2027-01-12T20:30:00+01:00',
    state: 'scheduled',
    ...overrides,
  };
}

export function buildEventSummary(overrides: Partial<EventSummary> = {}): EventSummary {
  return {
    ...buildEventHeader(),
    venue: {
      id: 1,
      name: 'Riverside Club',
      addressText: '14 Mill Lane',
      lat: null,
      lng: null,
      courtCount: 4,
    },
    courtCount: 3,
    capacity: 12,
    cancelReason: null,
    isSurplus: false,
    myRsvp: buildRsvp(),
    ...overrides,
  };
}

export function buildEventDetail(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    ...buildEventSummary(),
    inCount: 0,
    outCount: 0,
    noAnswerCount: 0,
    attendees: [],
    courts: [],
    ...overrides,
  };
}
