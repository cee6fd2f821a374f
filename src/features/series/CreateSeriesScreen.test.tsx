import { fillField, pressText } from '@dev/testing/actions';
import { buildSeries, buildSeriesEditor } from '@dev/testing/builders/series';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { GroupListItem, NewSeriesEditor } from '@/api';

async function renderEditor(
  overrides: Partial<NewSeriesEditor> = {},
  group: Partial<GroupListItem> = {},
) {
  const editor = { venues: [buildVenue()], lastFinishedSeries: null, ...overrides };
  const server = createServerWithGroup(group).setReply('GET /groups/1/series-editor', editor);
  await renderApp('/groups/1/series/new', server);
  return server;
}

test('creates a series from a name alone, in the time zone of the device', async () => {
  const server = await renderEditor();
  await fillField('Series name', 'Spring');

  await pressText('Create series');

  expect(server.listRequests('POST /groups/1/series')[0]?.body).toMatchObject({
    name: 'Spring',
    venueId: 1,
    weeks: 10,
    timeZone: 'Europe/Madrid',
  });
});

test('offers the last finished series as a template', async () => {
  const server = await renderEditor({ lastFinishedSeries: buildSeries({ status: 'finished' }) });
  server.setReply('GET /series/1/editor', buildSeriesEditor({ name: 'Winter Ladder' }));

  await pressText('Start from last season');

  expect(await screen.findByDisplayValue('Winter Ladder 2')).toBeOnTheScreen();
});

test('leads the only member of a group on to adding players', async () => {
  const server = await renderEditor({}, { memberCount: 1 });
  server.setReply('POST /groups/1/series', buildSeries());
  await fillField('Series name', 'Spring');
  await pressText('Create series');

  await pressText('Add players');

  expect(await screen.findByLabelText('Names or emails')).toBeOnTheScreen();
});
