import { getNotificationRoute } from './routes';

test.each([
  [{ kind: 'eventInvite', eventId: 7 }, '/groups/3/events/7'],
  [{ kind: 'resultApproved', eventId: 7 }, '/groups/3/events/7'],
  [{ kind: 'resultSubmitted', eventId: 7 }, '/groups/3/results'],
  [{ kind: 'seriesChanged', eventId: 7 }, '/groups/3/schedule'],
  [{ kind: 'chatMessage', threadId: 9 }, '/groups/3/threads/9'],
  [{ kind: 'reportOpened' }, '/groups/3/reports'],
  [{ kind: 'kindOfNewerServer' }, '/groups/3'],
])('%j opens %s', (target, expectedRoute) => {
  expect(getNotificationRoute({ groupId: 3, ...target })).toBe(expectedRoute);
});
