import { FakePushClient } from '@dev/services/FakePushClient';
import { pressButton } from '@dev/testing/actions';
import type { FakeServer } from '@dev/testing/FakeServer';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

test('reverts a toggle when saving fails', async () => {
  await renderSettings();

  await fireEvent(await screen.findByLabelText('Chat'), 'valueChange', true);

  await screen.findByText(/We can’t reach Upcourt/);
  expect(getSwitchValue('Chat')).toBe(false);
});

test('registers the device after the user turns notifications on', async () => {
  await renderSettings();

  await pressButton('Turn on');

  await waitFor(() => expect(server.listRequests('PUT /me/device')).toHaveLength(1));
});

test('hides the prompt after the user turns notifications on', async () => {
  await renderSettings();

  await pressButton('Turn on');

  expect(screen.queryByText('Never miss a match')).toBeNull();
});

test('shows the email-only banner after "Not now"', async () => {
  await renderSettings();

  await pressButton('Not now');

  expect(screen.getByText(emailOnlyMessage)).toBeOnTheScreen();
});

test('links to the system settings after a refusal', async () => {
  const pushClient = new FakePushClient();
  pushClient.promptResult = 'blocked';
  const openSystemSettings = jest.spyOn(pushClient, 'openSystemSettings').mockResolvedValue();
  await renderSettings(pushClient);
  await pressButton('Turn on');
  await screen.findByText(emailOnlyMessage);

  await pressButton('Settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('shows a notice when the server cannot send pushes', async () => {
  server.setReply('PUT /me/device', { isPushAvailable: false });

  await renderSettings(new FakePushClient('granted'));

  expect(await screen.findByText(/We can’t notify this phone right now/)).toBeOnTheScreen();
});
