import { findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen } from '../support/screenshots';

test('groups', async ({ server, openApp }) => {
  const page = await openApp('/groups', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Riverside Padel')).toBeVisible();
  await captureDataStates(page, 'groups', '/groups');
});

test('first group', async ({ server, openApp }) => {
  const page = await openApp('/', await server.createUser('Ana Ruiz'));
  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
  await captureScreen(page, 'groups-empty');

  await pressButton(page, 'Create a group');
  await pressButton(page, 'Create group');
  await expect(findText(page, 'Choose a sport.')).toBeVisible();
  await captureScreen(page, 'group-form-invalid');
});

test('group switcher', async ({ server, openApp }) => {
  const page = await openApp('/groups', await server.signInDemoUser('captain'));
  await pressButton(page, /Riverside Padel/);
  await pressButton(page, /switch group/);
  await expect(findText(page, 'Oak Hill Tennis')).toBeVisible();
  await captureScreen(page, 'group-switcher');
});
