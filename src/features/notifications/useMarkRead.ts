import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { type NotificationResponse, useMarkNotificationsReadMutation } from '@/api';
import { selectIsOffline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';

/**
 * Marks `notifications` as read. Returns the ids that were unread at any time since
 * the screen opened, so that they stay highlighted while the user looks at them.
 */
export function useMarkRead(notifications: NotificationResponse[]): ReadonlySet<number> {
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const [newIds, setNewIds] = useState<ReadonlySet<number>>(new Set());

  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const lastId = unreadIds.length > 0 ? Math.max(...unreadIds) : null;
  useEffect(() => {
    if (lastId === null || !isFocused || isOffline) return;
    void markRead({ markNotificationsReadRequest: { lastId } });
  }, [lastId, isFocused, isOffline, markRead]);

  return newIds;
}
