import { pressButton } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const disabledLink = { seriesName: 'Winter Ladder', url: null };
const enabledLink = { ...disabledLink, url: 'https://upcourt.test/league/abc' };

async function renderPublicPage(link) {
  const server = createServerWithGroup().setReply('GET /series/1/public-link', link);
  return { server, ...(await renderApp('/groups/1/public-page/1', server)) };
}

test('shares the link once the page is turned on', async () => {
  const { server, services } = await renderPublicPage(disabledLink);
  await screen.findByText('The page is off');
  server.setReply('PUT /series/1/public-link', enabledLink);
  server.setReply('GET /series/1/public-link', enabledLink);

  await pressButton('Turn on the page');
  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(enabledLink.url));
});

test('says why the page could not be turned off', async () => {
  await renderPublicPage(enabledLink);

  await pressButton('Turn off the page');
  await pressButton('Turn off');

  expect(await screen.findByText(/We can’t reach Upcourt/)).toBeOnTheScreen();
});
