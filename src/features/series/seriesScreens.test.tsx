import { buildSeries } from '@dev/testing/builders/series';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { api, type SeriesDetail } from '@/api';

function createServer(series: Partial<SeriesDetail> = {}) {
  return createServerWithGroup()
    .setReply('GET /groups/1/venues', { items: [buildVenue()] })
    .setReply('GET /series/1', { ...buildSeries(), hasPublishedCourts: false, ...series });
}

async function pressByLabel(name: string) {
  await userEvent.press(await screen.findByLabelText(name));
}

test('creates a series from a name alone, in the time zone of the device', async () => {
  const server = createServer();
  await renderApp('/groups/1/series/new', server);

  await userEvent.paste(await screen.findByLabelText('Series name'), 'Spring');
  await pressByLabel('Create series');

  expect(server.listRequests('POST /groups/1/series')[0]?.body).toMatchObject({
    name: 'Spring',
    venueId: 1,
    weeks: 10,
    timeZone: 'Europe/Madrid',
  });
});

test('moves the first date with the weekday', async () => {
  const server = createServer({ firstDate: '2027-01-12' });
  await renderApp('/groups/1/series/1', server);

  await pressByLabel('Thursday');
  await pressByLabel('Save changes');

  expect(server.listRequests('PUT /series/1')[0]?.body).toMatchObject({
    firstDate: '2027-01-14',
    weekday: 4,
  });
});

test('reports a reminder that precedes the invitation while typing', async () => {
  await renderApp('/groups/1/series/1', createServer({ reminderHoursBefore: 48 }));

  await userEvent.paste(await screen.findByLabelText('Invitation, hours before'), '40');

  expect(await screen.findByText('The reminder must come after the invitation.')).toBeOnTheScreen();
});

test('merges newer server values into the fields that were not edited', async () => {
  const server = createServer({ weeks: 10 });
  const { store } = await renderApp('/groups/1/series/1', server);
  await userEvent.paste(await screen.findByLabelText('Series name'), 'Spring');

  server.setReply('GET /series/1', { ...buildSeries({ weeks: 12 }), hasPublishedCourts: false });
  await act(() =>
    store.dispatch(api.endpoints.getSeries.initiate({ seriesId: 1 }, { forceRefetch: true })),
  );
  await screen.findByDisplayValue('12');
  await pressByLabel('Save changes');

  expect(server.listRequests('PUT /series/1')[0]?.body).toMatchObject({
    name: 'Spring',
    weeks: 12,
  });
});

test('lists a series as finished after the confirmation', async () => {
  const server = createServer().setReply('GET /groups/1/series', { items: [buildSeries()] });
  const finishedSeries = buildSeries({ status: 'finished', nextEvent: null });
  server.setHandler('POST /series/1/finish', () => {
    server.setReply('GET /groups/1/series', { items: [finishedSeries] });
    return finishedSeries;
  });
  await renderApp('/groups/1/series', server);

  await pressByLabel('Finish Winter Ladder');
  await pressByLabel('Finish series');

  expect(await screen.findByText('Finished')).toBeOnTheScreen();
});

describe('next season', () => {
  async function submitNextSeason(server) {
    await pressByLabel('Create series');
    return server.listRequests('POST /groups/1/series')[0]?.body;
  }

  test('is offered on the form for a new series', async () => {
    const items = [buildSeries({ status: 'finished' })];
    await renderApp(
      '/groups/1/series/new',
      createServer().setReply('GET /groups/1/series', { items }),
    );

    await userEvent.press(await screen.findByText('Start from last season'));

    expect(await screen.findByDisplayValue('Winter Ladder 2')).toBeOnTheScreen();
  });

  test('copies the settings and offers the final order as the seeding', async () => {
    const server = createServer({ status: 'finished', weeks: 7, pointsWin: 3 });
    await renderApp('/groups/1/series/next?seriesId=1', server);

    expect(await submitNextSeason(server)).toMatchObject({
      weeks: 7,
      pointsWin: 3,
      seedSeriesId: 1,
    });
  });

  test('sends no seed once the switch is off', async () => {
    const server = createServer({ status: 'finished' });
    await renderApp('/groups/1/series/next?seriesId=1', server);

    await fireEvent(await screen.findByLabelText('Seed from last season'), 'valueChange', false);

    expect(await submitNextSeason(server)).toMatchObject({ seedSeriesId: null });
  });

  test('explains that a rotating round robin has no seeding', async () => {
    const server = createServer({ format: 'roundRobin', assignRule: 'rotation' });
    await renderApp('/groups/1/series/next?seriesId=1', server);

    expect(await screen.findByText(/choose the Ranking rule/)).toBeOnTheScreen();
  });
});
