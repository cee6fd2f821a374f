import { fillField, pressButton } from '@dev/testing/actions';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

async function submitVenue(coordinatesText: string) {
  await fillField('Venue name', 'North Park');
  await fillField('Address', '2 Park Road');
  await fillField('Coordinates (optional)', coordinatesText);
  await pressButton('Save venue');
}

test('sends a pasted pair as latitude and longitude', async () => {
  const server = createServerWithGroup();
  await renderApp('/groups/1/venues/new', server);

  await submitVenue('51.5° N, 0.3° W');

  expect(server.listRequests('POST /groups/1/venues')[0]?.body).toMatchObject({
    lat: 51.5,
    lng: -0.3,
  });
});

test('explains coordinates that cannot be parsed', async () => {
  await renderApp('/groups/1/venues/new', createServerWithGroup());

  await submitVenue('by the river');

  expect(await screen.findByText(/Enter the latitude, then the longitude/)).toBeOnTheScreen();
});

test('removes the coordinates when their field is cleared', async () => {
  const items = [buildVenue({ lat: 51.5, lng: -0.3 })];
  const server = createServerWithGroup().setReply('GET /groups/1/venues', { items });
  await renderApp('/groups/1/venues/1', server);

  await userEvent.clear(await screen.findByDisplayValue('51.5, -0.3'));
  await pressButton('Save changes');

  expect(server.listRequests('PUT /venues/1')[0]?.body).toEqual({
    name: 'Riverside Club',
    addressText: '14 Mill Lane',
    courtCount: 4,
  });
});
