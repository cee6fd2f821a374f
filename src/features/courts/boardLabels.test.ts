import { buildDraftCourt, buildDraftPlayer } from '@dev/testing/builders/courtDrafts';

import { buildBoard } from './board';
import {
  describeMovement,
  describePartialCourts,
  describeTrayPlayer,
  listEarnedCourtHints,
} from './boardLabels';

test.each([
  [[2, 2, 3, 3], '2 stay · 2 moved up'],
  [[2, 1, 1, null], '1 stays · 2 moved down · 1 joins'],
  [[null, null], null],
])('describes court 2 with previous courts %j as %p', (previousNumbers, expected) => {
  const players = previousNumbers.map((previousCourtNumber, index) =>
    buildDraftPlayer(index + 1, { previousCourtNumber }),
  );

  expect(describeMovement(2, players)).toBe(expected);
});

test('adds up the open slots of several partial courts', () => {
  const board = buildBoard(
    [buildDraftCourt(1, [1, 2], [3]), buildDraftCourt(2, [4], [5])],
    'doubles',
  );

  expect(describePartialCourts(board)).toBe('Courts 1 and 2 are 3 players short');
});

test('describes the waitlist position and the earned court of a tray player', () => {
  const player = buildDraftPlayer(1, { waitlistPosition: 2, earnedCourtNumber: 3 });

  expect(describeTrayPlayer(player)).toBe('Waitlist 2 · Earned court 3');
});

test('hints only at players who earned another court', () => {
  const players = [
    buildDraftPlayer(1, { earnedCourtNumber: 1 }),
    buildDraftPlayer(2, { earnedCourtNumber: 2 }),
    buildDraftPlayer(3),
  ];

  expect(listEarnedCourtHints(1, players)).toEqual(['Ben earned court 2']);
});
