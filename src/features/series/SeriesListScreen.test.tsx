import { pressButton } from '@dev/testing/actions';
import { buildSeries } from '@dev/testing/builders/series';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test('lists a series as finished after the confirmation', async () => {
  const server = createServerWithGroup().setReply('GET /groups/1/series', {
    items: [buildSeries()],
  });
  const finishedSeries = buildSeries({ status: 'finished', nextEvent: null });
  server.setHandler('POST /series/1/finish', () => {
    server.setReply('GET /groups/1/series', { items: [finishedSeries] });
    return finishedSeries;
  });
  await renderApp('/groups/1/series', server);

  await pressButton('Finish Winter Ladder');
  await pressButton('Finish series');

  expect(await screen.findByText('Finished')).toBeOnTheScreen();
});
