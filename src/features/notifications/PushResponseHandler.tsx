import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { useAppDispatch } from '@/store/hooks';
import { commandQueued } from '@/store/outbox/slice';

import { getNotificationRoute, notificationTargetSchema } from './routes';

/** Opens the screen of a tapped push, and queues the answer of its In or Out button. */
export function PushResponseHandler(): null {
  const { pushClient } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      pushClient.addResponseListener(({ data, answer }) => {
        const target = notificationTargetSchema.safeParse(data).data;
        if (!target) return;
        const { eventId } = target;
        if (answer && eventId) dispatch(commandQueued({ kind: 'rsvp', eventId, answer }));
        router.push(getNotificationRoute(target));
      }),
    [dispatch, pushClient],
  );

  return null;
}
