import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

const inviteRoute = 'POST /groups/1/invitations';

async function submitEmails(text) {
  const server = createServerWithGroup().setReply(inviteRoute, {
    invitedCount: 2,
    skippedCount: 1,
  });
  await renderApp('/groups/1/invite', server);
  await userEvent.paste(await screen.findByLabelText('Email addresses'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send invitations' }));
  return server;
}

test('splits addresses at commas, semicolons and line breaks', async () => {
  const server = await submitEmails('a@example.com, b@example.com;\nc@example.com\n');

  expect(server.listRequests(inviteRoute)[0].body).toEqual({
    emails: ['a@example.com', 'b@example.com', 'c@example.com'],
  });
});

test('says how many addresses were skipped', async () => {
  await submitEmails('a@example.com b@example.com c@example.com');

  expect(await screen.findByText(/2 invitations sent, 1 already/)).toBeOnTheScreen();
});

test('names an invalid address at the field', async () => {
  await submitEmails('a@example.com, leo@example');

  expect(await screen.findByText('“leo@example” isn’t a valid email address.')).toBeOnTheScreen();
});
