import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { useAppDispatch } from '@/store/hooks';
import { commandQueued } from '@/store/outbox/slice';

import { getNotificationRoute, notificationTargetSchema } from './routes';

/** Opens the screen of a tapped push, and queues the answer of its In or Out button. */
export function PushResponseHandler(): null {
  const { pushClient } = useServices();
  const dispatch = useAppDispatch();
  // The imported `router` throws in the effects of the first render, when a launch tap arrives.
  const router = useRouter();

  useEffect(
    () =>
      pushClient.addResponseListener(({ data, answer }) => {
        const target = notificationTargetSchema.safeParse(data).data;
        if (!target) return;
        const { groupId, eventId } = target;
        if (answer && eventId) {
          dispatch(commandQueued({ kind: 'rsvp', groupId, eventId, answer }));
        }
        router.push(getNotificationRoute(target));
      }),
    [dispatch, pushClient, router],
  );

  return null;
}
