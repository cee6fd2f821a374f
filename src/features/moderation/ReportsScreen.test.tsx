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

test('removes the reported message after a confirmation', async () => {
  const server = createServerWithGroup()
    .setReply('GET /groups/1/reports', buildReportList())
    .setReply('POST /reports/1/remove-message', null);
  await renderApp('/groups/1/reports', server);
  await pressButton('Remove message');

  await pressButton('Remove');

  expect(await screen.findByText('The message has been removed')).toBeOnTheScreen();
});
