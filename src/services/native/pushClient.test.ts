import { AppState, Platform } from 'react-native';

import { createPushClient } from './pushClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

function buildNotification(kind = 'eventInvite', triggerType = 'push') {
  const content = { title: 'Are you in?', data: { kind }, categoryIdentifier: 'rsvp' };
  return { request: { identifier: 'push-1', content, trigger: { type: triggerType } } };
}

function buildResponse(actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
  return { actionIdentifier, notification: buildNotification() };
}

function emitEvent(addListener: jest.Mock, event: unknown) {
  addListener.mock.lastCall[0](event);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('reads %j as %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce(status);

  expect(await createPushClient().getPermission()).toBe(expectedPermission);
});

test('returns the native token with its platform', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'ab12' });

  expect(await createPushClient().getToken()).toEqual({ platform: Platform.OS, token: 'ab12' });
});

test('returns no token when the system has none', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('no Firebase app'));

  expect(await createPushClient().getToken()).toBeNull();
});

test('defines the In and Out buttons before a push can arrive', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'ab12' });

  await createPushClient().getToken();

  expect(notifications.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    'rsvp',
    [{ identifier: 'in' }, { identifier: 'out' }],
  ]);
});

test('reports a token event only when the token differs', () => {
  const listener = jest.fn();
  createPushClient().addTokenChangeListener(listener);

  for (const data of ['ab', 'ab', 'cd']) emitEvent(notifications.addPushTokenListener, { data });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('passes on the launch response once', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

  createPushClient().addResponseListener(listener);
  emitEvent(notifications.addNotificationResponseReceivedListener, buildResponse());

  expect(listener.mock.calls).toEqual([[{ data: { kind: 'eventInvite' }, answer: null }]]);
});

test('passes on the answer of a pressed button', () => {
  const listener = jest.fn();
  createPushClient().addResponseListener(listener);

  emitEvent(notifications.addNotificationResponseReceivedListener, buildResponse('out'));

  expect(listener).toHaveBeenCalledWith({ data: { kind: 'eventInvite' }, answer: 'out' });
});

test.each([
  ['eventInvite', true],
  ['chatMessage', false],
])('in the foreground, %s has a banner: %s', async (kind, shouldShowBanner) => {
  createPushClient();
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(kind))).toMatchObject({ shouldShowBanner });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Object.assign(AppState, { currentState: 'active' });
  });

  test('creates the channels before it asks for permission', async () => {
    const { requestPermissionsAsync, setNotificationChannelAsync } = notifications;
    requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

    await createPushClient().requestPermission();

    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('presents a foreground push once, ignoring its own local copy', () => {
    createPushClient();
    const addListener = notifications.addNotificationReceivedListener;

    emitEvent(addListener, buildNotification('eventInvite', 'push'));
    emitEvent(addListener, buildNotification('eventInvite', 'channel'));

    expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { title: 'Are you in?', categoryIdentifier: 'rsvp' } }],
    ]);
  });
});
