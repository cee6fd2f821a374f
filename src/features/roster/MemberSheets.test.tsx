import { fillField, pressText } from '@dev/testing/actions';
import { buildRosterMember } from '@dev/testing/builders/roster';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const guest = buildRosterMember({ id: 2, displayName: 'Mia', kind: 'guest' });

function createServer(member = guest) {
  const items = [buildRosterMember({ role: 'captain' }), member];
  return createServerWithGroup().setReply('GET /groups/1/members', { items, invitations: [] });
}

async function openMember(server) {
  await renderApp('/groups/1/roster', server);
  await pressText('Mia');
}

test.each(['guest', 'email'])(
  'does not offer to make a member of kind %s a captain',
  async (kind) => {
    await openMember(createServer({ ...guest, kind }));

    expect(await screen.findByText('Rename')).toBeOnTheScreen();
    expect(screen.queryByText('Make captain')).not.toBeOnTheScreen();
  },
);

test('renames a guest', async () => {
  const server = createServer().setReply('PATCH /members/2', guest);
  await openMember(server);
  await pressText('Rename');
  await fillField('Name', 'Mia Holm');

  await pressText('Save name');

  expect(server.listRequests('PATCH /members/2')[0].body).toEqual({ displayName: 'Mia Holm' });
});

test('shows why a guest cannot be invited at an address', async () => {
  const message = 'A member already has this address.';
  await openMember(
    createServer().setError('POST /members/2/invitation', 422, {
      message,
      fields: { email: message },
    }),
  );
  await pressText('Invite by email');
  await fillField('Email', 'ana@example.com');

  await pressText('Send invitation');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('requires a member to merge a guest with', async () => {
  await openMember(createServer());
  await pressText('Merge with a member');

  await pressText('Merge');

  expect(await screen.findByText('Choose a member.')).toBeOnTheScreen();
});
