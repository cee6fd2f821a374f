import { FakePushClient } from '@dev/services/FakePushClient';
import type { FakeServer } from '@dev/testing/FakeServer';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

const emailOnlyMessage = 'Reminders will only arrive by email.';

let server: FakeServer;

beforeEach(() => {
  server = createServerWithGroup()
    .setReply('GET /me/notification-settings', { disabledNames: ['chat'] })
    .setReply('PUT /me/device', { isPushAvailable: true });
});

function renderSettings(pushClient = new FakePushClient()) {
  return renderApp('/settings/notifications', server, { services: { pushClient } });
}

/** Testing Library recognizes only the iOS switch. Android's has the prop `on`. */
function getSwitchValue(label: string) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

test('saves a toggle', async () => {
  server.setHandler('PUT /me/notification-settings/chat', ({ body }) => {
    const disabledNames = body.isEnabled ? [] : ['chat'];
    server.setReply('GET /me/notification-settings', { disabledNames });
  });
  await renderSettings();

  await fireEvent(await screen.findByLabelText('Chat'), 'valueChange', true);

  expect(server.listRequests('PUT /me/notification-settings/chat')).toMatchObject([
    { body: { isEnabled: true } },
  ]);
  expect(getSwitchValue('Chat')).toBe(true);
});

test('moves a toggle back and says why when saving fails', async () => {
  await renderSettings();

  await fireEvent(await screen.findByLabelText('Chat'), 'valueChange', true);

  await screen.findByText(/We can’t reach Upcourt/);
  expect(getSwitchValue('Chat')).toBe(false);
});

test('registers the device after the user turns notifications on', async () => {
  await renderSettings();

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(server.listRequests('PUT /me/device')).toHaveLength(1));
  expect(screen.queryByText('Never miss a game')).toBeNull();
});

test('shows the email-only banner after "Not now"', async () => {
  await renderSettings();

  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(screen.getByText(emailOnlyMessage)).toBeOnTheScreen();
});

test('links to the system settings after a refusal', async () => {
  const pushClient = new FakePushClient();
  pushClient.promptResult = 'blocked';
  const openSystemSettings = jest.spyOn(pushClient, 'openSystemSettings').mockResolvedValue();
  await renderSettings(pushClient);
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await screen.findByText(emailOnlyMessage);

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(openSystemSettings).toHaveBeenCalled();
});

test('says so when the server cannot push to the phone', async () => {
  server.setReply('PUT /me/device', { isPushAvailable: false });

  await renderSettings(new FakePushClient('granted'));

  expect(await screen.findByText(/We can’t notify this phone right now/)).toBeOnTheScreen();
});
