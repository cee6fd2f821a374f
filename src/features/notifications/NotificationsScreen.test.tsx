import { pressButton } from '@dev/testing/actions';
import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { FakeServer } from '@dev/testing/FakeServer';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationResponse } from '@/api';

function buildNotification(overrides: Partial<NotificationResponse> = {}): NotificationResponse {
  return {
    id: 1,
    target: { kind: 'eventInvite', groupId: 1, eventId: 7 },
    title: 'Are you in?',
    body: 'You’re invited to play at Riverside Club.',
    event: { seriesName: 'Winter Ladder', startsAt: '2027-01-12T19:00:00+01:00' },
    createdAt: '2027-01-09T10:00:00Z',
    isRead: true,
    ...overrides,
  };
}

function createServer(items: NotificationResponse[]): FakeServer {
  const server = createServerWithGroup().setReply('GET /notifications', {
    items,
    nextCursor: null,
  });
  return server.setHandler('POST /notifications/read', () => {
    const readItems = items.map((item) => ({ ...item, isRead: true }));
    server.setReply('GET /notifications', { items: readItems, nextCursor: null });
  });
}

test('shows the unread count on the bell', async () => {
  const groups = buildGroupList([buildGroup()], { unreadNotificationCount: 3 });

  await renderApp('/groups/1', new FakeServer().setReply('GET /groups', groups));

  expect(await screen.findByRole('button', { name: 'Notifications, 3 new' })).toBeOnTheScreen();
});

test('gives each day one heading', async () => {
  const server = createServer([
    buildNotification({ id: 3, createdAt: '2027-01-09T10:00:00Z' }),
    buildNotification({ id: 2, createdAt: '2027-01-09T09:00:00Z' }),
    buildNotification({ id: 1, createdAt: '2027-01-08T10:00:00Z' }),
  ]);

  await renderApp('/notifications', server);

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('marks the notifications as read up to the newest', async () => {
  const server = createServer([buildNotification({ id: 5, isRead: false })]);

  await renderApp('/notifications', server);

  await waitFor(() =>
    expect(server.listRequests('POST /notifications/read')).toMatchObject([
      { body: { lastId: 5 } },
    ]),
  );
});

test('keeps a notification highlighted after marking it as read', async () => {
  const server = createServer([buildNotification({ id: 5, isRead: false })]);

  await renderApp('/notifications', server);

  await waitFor(() => expect(server.listRequests('GET /notifications').length).toBeGreaterThan(1));
  expect(screen.getByRole('button', { name: /^New, Are you in/ })).toBeOnTheScreen();
});

test('opens the event of a pressed notification', async () => {
  const app = await renderApp('/notifications', createServer([buildNotification()]));

  await pressButton(/Are you in/);

  expect(app.getPathname()).toBe('/groups/1/events/7');
});

test('shows an empty state without notifications', async () => {
  await renderApp('/notifications', createServer([]));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
