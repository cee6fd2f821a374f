import { pressRadio, pressText } from '@dev/testing/actions';
import { buildEventDetail, buildRsvp } from '@dev/testing/builders/events';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const answerRoute = 'PUT /events/1/rsvps/2';
const mia = {
  id: 2,
  displayName: 'Mia',
  isSub: false,
  isAnsweredByCaptain: false,
  rsvp: buildRsvp(),
};

function createServer({ group, event, attendee } = {}) {
  return createServerWithGroup(group)
    .setReply('GET /events/1', buildEventDetail({ attendees: [{ ...mia, ...attendee }], ...event }))
    .setHandler(answerRoute, ({ body }) => buildRsvp({ answer: body.answer }));
}

async function pressAnswer(server, name) {
  await renderApp('/groups/1/events/1/players', server);
  await pressText('Answer for players');
  await pressRadio(name);
}

test('groups the members by answer', async () => {
  const rsvps = [
    { answer: 'in' },
    { answer: 'in' },
    { answer: 'in', waitlistPosition: 1 },
    { answer: 'in', isStandby: true },
    { answer: 'out' },
  ];
  const attendees = rsvps.map((rsvp, id) => ({ ...mia, id, rsvp: buildRsvp(rsvp) }));

  await renderApp('/groups/1/events/1/players', createServer({ event: { attendees } }));

  const headings = await screen.findAllByText(/ · \d$/);
  expect(headings.map(({ children }) => children.join(''))).toEqual([
    'In · 2',
    'Waitlist · 1',
    'On standby · 1',
    'Out · 1',
  ]);
});

test('sends a captain’s answer for a member', async () => {
  const server = createServer();

  await pressAnswer(server, 'Mia is in');

  expect(server.listRequests(answerRoute)).toMatchObject([{ body: { answer: 'in' } }]);
});

test('asks before answering Out for a member on a court', async () => {
  const server = createServer({ attendee: { rsvp: buildRsvp({ answer: 'in', courtNumber: 1 }) } });

  await pressAnswer(server, 'Mia is out');

  await screen.findByText('Give up this spot?');
  expect(server.listRequests(answerRoute)).toEqual([]);
});

test('reverts a refused answer', async () => {
  await pressAnswer(
    createServer().setError(answerRoute, 409, { message: 'Too late.' }),
    'Mia is in',
  );

  await screen.findByText('Not sent');
  expect(screen.getByRole('radio', { name: 'Mia is in' })).not.toBeChecked();
});

test.each([
  ['to a player', { group: { myRole: 'player' } }],
  ['at a cancelled event', { event: { state: 'cancelled' } }],
])('does not offer answering for others %s', async (_, overrides) => {
  await renderApp('/groups/1/events/1/players', createServer(overrides));

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
  expect(screen.queryByText('Answer for players')).not.toBeOnTheScreen();
});

test.each(['/groups/1/events/1', '/groups/1/events/1/players'])(
  '%s tells a member that the captain answered',
  async (path) => {
    const group = { myRole: 'player', myMemberId: mia.id };
    const rsvp = buildRsvp({ answer: 'in' });

    await renderApp(
      path,
      createServer({
        group,
        event: { myRsvp: rsvp },
        attendee: { rsvp, isAnsweredByCaptain: true },
      }),
    );

    expect(await screen.findByText('Answered by the captain')).toBeOnTheScreen();
  },
);
