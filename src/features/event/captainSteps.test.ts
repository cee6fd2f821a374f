import { buildEventDetail, buildRsvp } from '@dev/testing/builders/events';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { getNextStep, listCaptainActions } from './captainSteps';

const startTime = Date.parse(buildEventDetail().startsAt);
const unansweredRegular = { isSub: false, rsvp: buildRsvp(), isAnsweredByCaptain: false };
const unansweredSub = { isSub: true, rsvp: buildRsvp(), isAnsweredByCaptain: false };
const unansweredGuest = { ...unansweredRegular, isGuest: true };

test.each([
  ['a regular has not answered', { inCount: 10, attendees: [unansweredRegular] }, 48, 'remind'],
  ['only a sub has not answered', { inCount: 10, attendees: [unansweredSub] }, 48, 'callSubs'],
  ['only a guest has not answered', { inCount: 10, attendees: [unansweredGuest] }, 48, 'assign'],
  ['the start is imminent', { inCount: 10, attendees: [unansweredRegular] }, 1, 'assign'],
  ['the event is full', { inCount: 12 }, 48, 'assign'],
  ['a published slot is open', { inCount: 11, courts: [{ result: null }] }, 48, 'callSubs'],
  ['all published slots are taken', { inCount: 12, courts: [{ result: null }] }, 48, null],
  ['a published event has started', { courts: [{ result: null }] }, -1, 'results'],
  ['an unpublished event has ended', {}, -48, 'assign'],
  ['the event is played', { state: 'played' }, -48, null],
])('chooses the next step when %s', (_, overrides, hoursBefore, expectedAction) => {
  const event = buildEventDetail({ capacity: 12, ...overrides });

  const step = getNextStep(event, startTime - hoursToMilliseconds(hoursBefore));

  expect(step.action).toBe(expectedAction);
});

test('offers neither a change nor a cancellation once a result is approved', () => {
  const event = buildEventDetail({ courts: [{ result: { state: 'approved' } }] });

  expect(listCaptainActions(event, startTime)).toEqual(['results', 'assign']);
});

test.each([
  [1, true],
  [0, false],
])('with %i unanswered members, offers a reminder: %s', (noAnswerCount, expected) => {
  const actions = listCaptainActions(buildEventDetail({ noAnswerCount }), startTime - 1);

  expect(actions.includes('remind')).toBe(expected);
});
