import { pressText } from '@dev/testing/actions';
import { buildSeriesEditor } from '@dev/testing/builders/series';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SeriesDetail } from '@/api';
import { serverDataChanged } from '@/store/freshness';

const createRoute = 'POST /groups/1/series';

async function renderEditor(series: Partial<SeriesDetail>) {
  const server = createServerWithGroup().setReply(
    'GET /series/1/editor',
    buildSeriesEditor(series),
  );
  return { server, ...(await renderApp('/groups/1/series/next?seriesId=1', server)) };
}

test('copies the settings of the previous series', async () => {
  const { server } = await renderEditor({ weeks: 7, pointsWin: 3 });

  await pressText('Create series');

  expect(server.listRequests(createRoute)[0]?.body).toMatchObject({ weeks: 7, pointsWin: 3 });
});

test('replaces cached settings with the refetched ones', async () => {
  const { server, store } = await renderEditor({ startTime: '19:00' });
  await screen.findByText('Tuesdays, 19:00');

  server.setReply('GET /series/1/editor', buildSeriesEditor({ startTime: '20:00' }));
  await act(() => store.dispatch(serverDataChanged()));

  expect(await screen.findByText('Tuesdays, 20:00')).toBeOnTheScreen();
});

test('seeds a ladder from the previous series by default', async () => {
  const { server } = await renderEditor({ format: 'ladder' });

  await pressText('Create series');

  expect(server.listRequests(createRoute)[0]?.body).toMatchObject({ seedSeriesId: 1 });
});

test('sends no seed once the switch is off', async () => {
  const { server } = await renderEditor({ format: 'ladder' });
  await fireEvent(await screen.findByLabelText('Seed from last season'), 'valueChange', false);

  await pressText('Create series');

  expect(server.listRequests(createRoute)[0]?.body).toMatchObject({ seedSeriesId: null });
});

test('explains that a rotating round robin has no seeding', async () => {
  await renderEditor({ format: 'roundRobin', assignRule: 'rotation' });

  expect(await screen.findByText(/choose the Ranking rule/)).toBeOnTheScreen();
});
