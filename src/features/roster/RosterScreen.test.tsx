import { fillField, pressText } from '@dev/testing/actions';
import { buildRosterMember } from '@dev/testing/builders/roster';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const ana = buildRosterMember({ id: 1, displayName: 'Ana Ruiz', role: 'captain' });
const ben = buildRosterMember({ id: 2, displayName: 'Ben Carter' });
const invitation = {
  id: 7,
  email: 'mia@example.com',
  inviteeName: null,
  guestId: null,
  sentAt: '2027-01-08T10:00:00Z',
};

function createServer(group) {
  return createServerWithGroup(group)
    .setReply('GET /groups/1/members', { items: [ana, ben], invitations: [invitation] })
    .setHandler('PATCH /members/2', ({ body }) => ({ ...ben, ...body }));
}

async function pressTexts(...texts) {
  for (const text of texts) await pressText(text);
}

test('offers a player only the profile of another member', async () => {
  await renderApp('/groups/1/roster', createServer({ myRole: 'player', myMemberId: 2 }));

  await pressTexts('Ana Ruiz');

  expect(await screen.findByText('View profile')).toBeOnTheScreen();
  expect(screen.queryByText(/Remove|Substitute|Ranking points/)).not.toBeOnTheScreen();
});

test('saves ranking points as a number', async () => {
  const server = createServer();
  await renderApp('/groups/1/roster', server);
  await pressTexts('Ben Carter', 'Ranking points');
  await fillField('Points for Ben Carter', '120');

  await pressTexts('Save points');

  expect(server.listRequests('PATCH /members/2')[0].body).toEqual({ rankingPoints: 120 });
});

test('reports fractional ranking points at the field', async () => {
  await renderApp('/groups/1/roster', createServer());
  await pressTexts('Ben Carter', 'Ranking points');
  await fillField('Points for Ben Carter', '4.5');

  await pressTexts('Save points');

  expect(await screen.findByText('Enter a whole number from 0 to 99999.')).toBeOnTheScreen();
});

test('resets the sub switch when saving fails', async () => {
  const server = createServer().setError('PATCH /members/2', 503, { message: 'Upcourt is busy.' });
  await renderApp('/groups/1/roster', server);
  await pressTexts('Ben Carter');

  await fireEvent(await screen.findByLabelText('Substitute'), 'valueChange', true);

  expect(await screen.findByText('Upcourt is busy.')).toBeOnTheScreen();
  // toBeChecked does not recognize Android's native switch.
  const valueProp = Platform.OS === 'android' ? 'on' : 'value';
  expect(screen.getByLabelText('Substitute')).toHaveProp(valueProp, false);
});

test('shows why the last captain cannot leave', async () => {
  const message = 'A group needs a captain.';
  await renderApp(
    '/groups/1/roster',
    createServer().setError('DELETE /members/1', 409, { message }),
  );

  await pressTexts('Ana Ruiz (you)', 'Leave group', 'Leave');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['Resend invitation', 'POST /invitations/7/resend', 'Invitation sent again'],
  ['Withdraw invitation', 'DELETE /invitations/7', 'Invitation withdrawn'],
])('"%s" calls %s', async (label, route, expectedToast) => {
  await renderApp('/groups/1/roster', createServer().setReply(route, null));

  await pressTexts('mia@example.com', label);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

test('shows why an invitation could not be sent again', async () => {
  const message = 'You can send 500 invitations a day.';
  await renderApp(
    '/groups/1/roster',
    createServer().setError('POST /invitations/7/resend', 429, { message }),
  );

  await pressTexts('mia@example.com', 'Resend invitation');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('prompts the only member of a group to add players', async () => {
  const server = createServer().setReply('GET /groups/1/members', {
    items: [ana],
    invitations: [],
  });
  const { getPathname } = await renderApp('/groups/1/roster', server);

  await pressText('Add your players');

  expect(getPathname()).toBe('/groups/1/invite');
});
