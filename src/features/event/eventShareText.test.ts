import { buildEventDetail, buildRsvp } from '@dev/testing/builders/events';

import { formatEventShareText } from './eventShareText';

const heading = '🎾 Winter Ladder · week 5\nTue 12 Jan, 19:00 · Riverside Club';
const players = ['Ana Ruiz', 'Mei Lin', 'Tom Walsh', 'Ben Cole'].map((displayName, id) => ({
  id,
  displayName,
}));

test.each([
  ['doubles', [0, 1], [2, 3], 'Ana Ruiz & Mei Lin\nv Tom Walsh & Ben Cole'],
  ['doubles', [0, 1], [2], 'Ana Ruiz & Mei Lin\nv Tom Walsh & Open spot'],
  ['singles', [0], [2], 'Ana Ruiz\nv Tom Walsh'],
])('formats a %s court of %j against %j', (playType, sideA, sideB, expected) => {
  const event = buildEventDetail({ playType, courts: [{ courtNumber: 2, sideA, sideB, players }] });

  expect(formatEventShareText(event, 'upcoming')).toBe(`${heading}\n\nCourt 2\n${expected}`);
});

test('lists who is In and the open spots before publication', () => {
  const event = buildEventDetail({
    attendees: [{ ...players[0], rsvp: buildRsvp({ answer: 'in' }) }],
  });

  expect(formatEventShareText(event, 'upcoming')).toBe(
    `${heading}\n\nIn: Ana Ruiz\n\n11 spots left`,
  );
});

test('lists the waitlist', () => {
  const rsvp = buildRsvp({ answer: 'in', waitlistPosition: 1 });
  const event = buildEventDetail({ attendees: [{ ...players[0], rsvp }] });

  expect(formatEventShareText(event, 'upcoming')).toContain('Waitlist: Ana Ruiz');
});

test('gives the reason of a cancelled event', () => {
  const event = buildEventDetail({ cancelReason: 'Flooded courts' });

  expect(formatEventShareText(event, 'cancelled')).toBe(`${heading}\n\nCancelled: Flooded courts`);
});
