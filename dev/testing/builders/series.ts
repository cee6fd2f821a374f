import type { SeriesDetail, SeriesEditor, SeriesListItem } from '@/api';

import { buildVenue } from './venues';

export function buildSeries(overrides: Partial<SeriesListItem> = {}): SeriesListItem {
  return {
    id: 1,
    groupId: 1,
    name: 'Winter Ladder',
    format: 'ladder',
    playType: 'doubles',
    status: 'active',
    venueId: 1,
    venueName: 'Riverside Club',
    firstDate: '2026-12-15',
    weekday: 2,
    startTime: '19:00',
    timeZone: 'Europe/Madrid',
    durationMinutes: 90,
    weeks: 10,
    courts: 3,
    assignRule: 'ranking',
    waitlistPolicy: 'earliestAnswer',
    inviteHoursBefore: 120,
    reminderHoursBefore: 48,
    lastCallHoursBefore: 24,
    pointsWin: 2,
    pointsLoss: 0,
    nextEvent: { weekNumber: 5, startsAt: '2027-01-12T19:00:00+01:00' },
    ...overrides,
  };
}

export function buildSeriesEditor(overrides: Partial<SeriesDetail> = {}): SeriesEditor {
  return {
    series: { ...buildSeries(), hasPublishedCourts: false, ...overrides },
    venues: [buildVenue()],
  };
}
