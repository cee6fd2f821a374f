import { buildEventSummary, buildRsvp } from '@dev/testing/builders/events';

import { getEventPill } from './statusPills';

test.each([
  ['upcoming', 'scheduled', { answer: 'in', waitlistPosition: 1 }, 'Waitlist · 1st'],
  ['upcoming', 'scheduled', { answer: 'in', isStandby: true }, 'On standby'],
  ['cancelled', 'cancelled', { answer: 'in' }, 'Cancelled'],
  ['ended', 'inviting', { answer: 'in' }, 'Not played'],
  ['ended', 'played', { answer: 'in', courtNumber: 1 }, 'Played'],
  ['ended', 'played', { answer: 'in', waitlistPosition: 1 }, 'Sat out'],
  ['ended', 'played', { answer: 'out' }, 'Out'],
])('labels phase %s, state %s and RSVP %o as "%s"', (phase, state, rsvp, expectedLabel) => {
  const pill = getEventPill(buildEventSummary({ state }), phase, buildRsvp(rsvp));

  expect(pill.label).toBe(expectedLabel);
});
