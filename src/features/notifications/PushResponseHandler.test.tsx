import { FakePushClient } from '@dev/services/FakePushClient';
import { buildRsvp } from '@dev/testing/builders/events';
import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, waitFor } from '@testing-library/react-native';

const inviteData = { kind: 'eventInvite', groupId: 2, eventId: 7, threadId: null };

let server: FakeServer;
let pushClient: FakePushClient;

beforeEach(() => {
  const groups = buildGroupList([buildGroup({ id: 1 }), buildGroup({ id: 2 })]);
  server = new FakeServer().setReply('GET /groups', groups);
  pushClient = new FakePushClient();
});

test.each(['/', '/groups/1', '/groups/2'])(
  'opens the event of a push that launched %s',
  async (url) => {
    jest.spyOn(pushClient, 'addResponseListener').mockImplementationOnce((listener) => {
      listener({ data: inviteData, answer: null });
      return jest.fn();
    });

    const app = await renderApp(url, server, { services: { pushClient } });

    await waitFor(() => expect(app.getPathname()).toBe('/groups/2/events/7'));
  },
);

test('opens an event of another group than the open one', async () => {
  const app = await renderApp('/groups/1/edit', server, { services: { pushClient } });

  await act(() => pushClient.emitResponse({ data: inviteData, answer: null }));

  expect(app.getPathname()).toBe('/groups/2/events/7');
});

test.each(['in', 'out'] as const)('sends the answer of the %s button', async (answer) => {
  server.setReply('PUT /events/7/rsvp', buildRsvp({ answer }));
  await renderApp('/groups', server, { services: { pushClient } });

  await act(() => pushClient.emitResponse({ data: inviteData, answer }));

  await waitFor(() =>
    expect(server.listRequests('PUT /events/7/rsvp')).toMatchObject([{ body: { answer } }]),
  );
});

test('ignores a push whose data names no group', async () => {
  const app = await renderApp('/groups', server, { services: { pushClient } });

  await act(() => pushClient.emitResponse({ data: { kind: 'eventInvite' }, answer: null }));

  expect(app.getPathname()).toBe('/groups');
});
