import { fillField, pressText } from '@dev/testing/actions';
import { buildSeriesEditor } from '@dev/testing/builders/series';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import type { SeriesDetail } from '@/api';
import { serverDataChanged } from '@/store/freshness';

async function renderEditor(series: Partial<SeriesDetail>) {
  const server = createServerWithGroup().setReply(
    'GET /series/1/editor',
    buildSeriesEditor(series),
  );
  return { server, ...(await renderApp('/groups/1/series/1', server)) };
}

test('moves the first date with the weekday', async () => {
  const { server } = await renderEditor({ firstDate: '2027-01-12' });

  await pressText('Thu');
  await pressText('Save changes');

  expect(server.listRequests('PUT /series/1')[0]?.body).toMatchObject({
    firstDate: '2027-01-14',
    weekday: 4,
  });
});

test('reports a reminder that precedes the invitation while typing', async () => {
  await renderEditor({ reminderHoursBefore: 48 });

  await fillField('Invitation, hours before', '40');

  expect(await screen.findByText('The reminder must come after the invitation.')).toBeOnTheScreen();
});

test('merges newer server values into the fields that were not edited', async () => {
  const { server, store } = await renderEditor({ weeks: 10 });
  await fillField('Series name', 'Spring');

  server.setReply('GET /series/1/editor', buildSeriesEditor({ weeks: 12 }));
  await act(() => store.dispatch(serverDataChanged()));
  await screen.findByDisplayValue('12');
  await pressText('Save changes');

  expect(server.listRequests('PUT /series/1')[0]?.body).toMatchObject({
    name: 'Spring',
    weeks: 12,
  });
});
