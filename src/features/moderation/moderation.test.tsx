import { pressButton } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const marco = { id: 2, displayName: 'Marco Bianchi' };

function buildReportList(overrides = {}) {
  const report = {
    id: 1,
    state: 'open',
    reason: 'Spam',
    createdAt: '2027-01-09T10:00:00Z',
    reportedMember: marco,
    reporter: null,
    message: { text: 'Buy now', threadType: 'group' },
    canDecide: true,
  };
  return { items: [{ ...report, ...overrides }] };
}

test('moves a dismissed report out of the open list', async () => {
  const server = createServerWithGroup().setReply('GET /groups/1/reports', buildReportList());
  server.setHandler('POST /reports/1/dismiss', () => {
    server.setReply('GET /groups/1/reports', buildReportList({ state: 'dismissed' }));
  });
  await renderApp('/groups/1/reports', server);

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('offers no decision to the reported captain', async () => {
  const reports = buildReportList({ canDecide: false });
  await renderApp(
    '/groups/1/reports',
    createServerWithGroup().setReply('GET /groups/1/reports', reports),
  );

  await screen.findByText(/another captain decides it/);

  expect(screen.queryByRole('button', { name: 'Dismiss' })).not.toBeOnTheScreen();
});

test('removes an unblocked user from the list', async () => {
  const server = createServerWithGroup().setReply('GET /me/blocks', { items: [marco] });
  server.setHandler('DELETE /me/blocks/2', () => {
    server.setReply('GET /me/blocks', { items: [] });
  });
  await renderApp('/settings/blocked', server);

  await pressButton('Unblock Marco Bianchi');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
