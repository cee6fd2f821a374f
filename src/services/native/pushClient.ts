import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { PushClient, PushPermission, PushToken } from '../pushClient';

// The server names these ids in each push.
const rsvpCategoryId = 'rsvp';
const leagueChannelId = 'league';
const chatChannelId = 'chat';

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android can report `granted` for an app whose notifications are switched off in its settings.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** Android shows no permission prompt until a channel exists. */
async function defineChannelsAndButtons(): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(leagueChannelId, {
      name: 'League',
      importance,
    });
    await Notifications.setNotificationChannelAsync(chatChannelId, { name: 'Chat', importance });
  }
  // A button that stays in the background reaches no listener once the app has been terminated.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(rsvpCategoryId, [
    { identifier: 'in', buttonTitle: 'I’m in', options },
    { identifier: 'out', buttonTitle: 'I’m out', options },
  ]);
}

/** The open app shows chat messages itself. */
function isShownInForeground({ request }: Notifications.Notification): boolean {
  return request.content.data?.kind !== 'chatMessage';
}

/** In the foreground, Android neither displays a data-only push nor passes it to the handler. */
function presentDataOnlyPush(notification: Notifications.Notification): void {
  const { trigger, content } = notification.request;
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  if (!isPush || AppState.currentState !== 'active' || !isShownInForeground(notification)) return;
  const { title, body, data, categoryIdentifier } = content;
  void Notifications.scheduleNotificationAsync({
    content: { title, body, data, categoryIdentifier: categoryIdentifier ?? undefined },
    trigger: { channelId: leagueChannelId },
  });
}

function enableForegroundPushes(): void {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: isShownInForeground(notification),
      shouldShowList: isShownInForeground(notification),
      shouldPlaySound: isShownInForeground(notification),
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') Notifications.addNotificationReceivedListener(presentDataOnlyPush);
}

const addResponseListener: PushClient['addResponseListener'] = (listener) => {
  // The launch response can arrive both as the last response and as an event.
  let lastHandledId: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse): void {
    const { actionIdentifier: action, notification } = response;
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    if (identifier === lastHandledId) return;
    lastHandledId = identifier;
    // Android keeps a notification on screen after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(identifier);
    listener({ data: content.data, answer: action === 'in' || action === 'out' ? action : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

export function createPushClient(): PushClient {
  enableForegroundPushes();
  // Each token request also emits a token event, which must not count as a change.
  let lastToken: string | undefined;

  async function getToken(): Promise<PushToken | null> {
    await defineChannelsAndButtons();
    // Rejects without a connection, Google Play services or a Firebase configuration.
    const devicePushToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (!devicePushToken) return null;
    lastToken = String(devicePushToken.data);
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: lastToken };
  }

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await defineChannelsAndButtons();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    getToken,
    addTokenChangeListener: (listener) => {
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        listener();
      });
      return () => subscription.remove();
    },
    addResponseListener,
    clearPushes: async () => {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
