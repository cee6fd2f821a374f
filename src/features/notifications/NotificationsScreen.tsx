import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type NotificationResponse, useListNotificationPagesInfiniteQuery } from '@/api';
import {
  EmptyState,
  IconButton,
  ListCardItem,
  ListSkeleton,
  Screen,
  ScrollScreen,
  SectionLabel,
} from '@/components';
import { type PagedQuery, usePagingProps } from '@/hooks/usePagingProps';
import { gutter, spacing } from '@/theme';
import { formatDayHeading } from '@/utils/dates';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { NotificationRow } from './NotificationRow';
import { useMarkRead } from './useMarkRead';

const header = (
  <AppHeader
    title="Notifications"
    right={
      <IconButton
        icon="options-outline"
        label="Notification settings"
        onPress={() => router.push('/settings/notifications')}
      />
    }
  />
);

function isFromSameDay(notification: NotificationResponse, other?: NotificationResponse): boolean {
  return other !== undefined && isSameDay(notification.createdAt, other.createdAt);
}

interface NotificationListProps {
  notifications: NotificationResponse[];
  query: PagedQuery;
}

function NotificationList({ notifications, query }: NotificationListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pagingProps = usePagingProps(query);
  const newIds = useMarkRead(notifications);

  function renderNotification(notification: NotificationResponse, index: number): ReactElement {
    const isFirst = !isFromSameDay(notification, notifications[index - 1]);
    const isLast = !isFromSameDay(notification, notifications[index + 1]);
    return (
      <>
        {isFirst && (
          <SectionLabel style={{ marginTop: gutter, marginBottom: spacing.md }}>
            {formatDayHeading(notification.createdAt)}
          </SectionLabel>
        )}
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <NotificationRow notification={notification} isNew={newIds.has(notification.id)} />
        </ListCardItem>
      </>
    );
  }

  if (notifications.length === 0) {
    return (
      <ScrollScreen header={header} onRefresh={query.refetch}>
        <EmptyState
          icon="notifications-outline"
          title="Nothing here yet"
          message="Invitations, courts and results from your groups will appear here."
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        {...pagingProps}
        data={notifications}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => renderNotification(item, index)}
        // Otherwise a new notification would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter + insets.bottom }}
      />
    </Screen>
  );
}

export function NotificationsScreen(): ReactNode {
  const query = useListNotificationPagesInfiniteQuery();
  return (
    <QueryScreen query={query} header={header} skeleton={<ListSkeleton />}>
      {({ pages }) => (
        <NotificationList notifications={pages.flatMap(({ items }) => items)} query={query} />
      )}
    </QueryScreen>
  );
}
