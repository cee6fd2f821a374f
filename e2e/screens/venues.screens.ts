import { fillField, findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen } from '../support/screenshots';

test('venues', async ({ club, openApp }) => {
  await club.createEvents();
  await club.captain.post(`${club.path}/venues`, {
    name: 'Old Deer Park Lawn Tennis and Padel Club',
    addressText: '187 Kew Road, Richmond TW9 2AZ',
    lat: 51.4613,
    lng: -0.3037,
    courtCount: 12,
  });
  const page = await openApp(`${club.path}/venues`, club.captain);
  await pressButton(page, 'Delete Riverside Club');
  await captureScreen(page, 'venue-delete');
  await pressButton(page, 'Delete venue');
  await expect(findText(page, /can’t be deleted/)).toBeVisible();
  await captureScreen(page, 'venue-delete-refused');
  await pressButton(page, 'Got it');

  await pressButton(page, /^Old Deer Park/);
  await expect(findText(page, 'Edit venue')).toBeVisible();
  await captureScreen(page, 'venue-edit');
  await pressButton(page, 'Back');
  await captureDataStates(page, 'venues', `${club.path}/venues`);
});

test('first venue', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/venues`, club.captain);
  await pressButton(page, 'Delete Riverside Club');
  await pressButton(page, 'Delete venue');
  await expect(findText(page, 'No venues yet')).toBeVisible();
  await captureScreen(page, 'venues-empty');

  await page.goto(`${club.path}/venues/${club.venueId}`);
  await expect(findText(page, 'We couldn’t find this venue')).toBeVisible();
  await captureScreen(page, 'venue-deleted');

  await page.goto(`${club.path}/series/new`);
  await expect(findText(page, 'First, where do you play?')).toBeVisible();
  await captureScreen(page, 'series-new-without-venue');

  await pressButton(page, 'Add a venue');
  await fillField(page, 'Coordinates (optional)', 'by the river');
  await pressButton(page, 'Save venue');
  await expect(findText(page, 'Give the venue a name.')).toBeVisible();
  await captureScreen(page, 'venue-form-invalid');
});
