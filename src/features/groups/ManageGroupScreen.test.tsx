import { pressButton } from '@dev/testing/actions';
import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function createServer() {
  return createServerWithGroup().setReply('GET /groups/1/overview', {
    pendingResultCount: 2,
    openReportCount: 0,
    activeSeriesCount: 2,
    finishedSeriesCount: 1,
    regularCount: 14,
    subCount: 1,
    invitationCount: 0,
    venueNames: [],
  });
}

test('describes the state of the league in each row', async () => {
  await renderApp('/groups/1/manage', createServer());

  expect(await screen.findByText('2 waiting')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  expect(screen.getByText('2 running · 1 finished')).toBeOnTheScreen();
  expect(screen.getByText('14 players · 1 sub')).toBeOnTheScreen();
  expect(screen.getByText('Add where you play')).toBeOnTheScreen();
});

test('shares the code and the link', async () => {
  const { services } = await renderApp('/groups/1/manage', createServer());

  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(
    'Join Riverside Padel on Upcourt with the code K7M4QX: https://upcourt.example/join/K7M4QX',
  );
});

test('shows the new code after a confirmed regeneration', async () => {
  const group = buildGroup({ inviteCode: 'N3WC2D' });
  const server = createServer().setHandler('POST /groups/1/invite-code', () => {
    server.setReply('GET /groups', buildGroupList([group]));
    return group;
  });
  await renderApp('/groups/1/manage', server);
  await pressButton('Get a new code');

  await pressButton('Replace code');

  expect(await screen.findByText('N3WC2D')).toBeOnTheScreen();
});
