import { fillField, pressButton, pressText } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { ImportPreviewItem } from '@/api';

const previewRoute = 'POST /groups/1/members/import-preview';
const importRoute = 'POST /groups/1/members/import';
const pickedFile = { uri: 'file:///cache/roster.csv', name: 'roster.csv', type: 'text/csv' };

const items: ImportPreviewItem[] = [
  { displayName: 'Ana', email: 'ana@example.com', status: 'invite', note: null },
  { displayName: 'Ben', email: null, status: 'guest', note: null },
  { displayName: 'Cy', email: null, status: 'alreadyMember', note: null },
  { displayName: 'Di', email: null, status: 'unreadable', note: 'Line 4: invalid email.' },
];

function createServer() {
  return createServerWithGroup()
    .setReply(previewRoute, { items })
    .setReply(importRoute, { invitedCount: 1, guestCount: 1 });
}

async function openPreview(server = createServer()) {
  const app = await renderApp('/groups/1/invite', server);
  await fillField('Names or emails', 'Ana, Ben');
  await pressText('Check the list');
  return app;
}

async function chooseFile(server, file) {
  const { services } = await renderApp('/groups/1/invite', server);
  jest.mocked(services.pickFile).mockResolvedValue(file);
  await pressText('Choose a CSV file');
}

test('imports only the selected rows', async () => {
  const server = createServer();
  await openPreview(server);

  await pressText('Ana');
  await pressText('Add 1 player');

  expect(server.listRequests(importRoute).map(({ body }) => body)).toEqual([
    { items: [{ displayName: 'Ben', email: null }] },
  ]);
});

test('reports the outcome of the import', async () => {
  await openPreview();

  await pressText('Add 2 players');

  expect(await screen.findByText('1 guest added, 1 invitation sent')).toBeOnTheScreen();
});

test('closes after the import', async () => {
  const { getPathname } = await openPreview();

  await pressText('Add 2 players');

  await waitFor(() => expect(getPathname()).toBe('/groups/1'));
});

test('shows why a row is unreadable', async () => {
  await openPreview();

  expect(await screen.findByText('Line 4: invalid email.')).toBeOnTheScreen();
});

test('going back from the preview keeps the text', async () => {
  await openPreview();

  await pressButton('Back');

  expect(await screen.findByDisplayValue('Ana, Ben')).toBeOnTheScreen();
});

test('a failed import keeps the selection', async () => {
  await openPreview(createServer().setError(importRoute, 409, { message: 'The group is full.' }));
  await pressText('Ana');

  await pressText('Add 1 player');

  expect(await screen.findByText('The group is full.')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
});

test('uploads a picked file as a multipart URI part', async () => {
  const server = createServer();
  // Jest has Node's FormData, which cannot return a URI part once it is appended.
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  await chooseFile(server, pickedFile);

  expect(appendPart).toHaveBeenCalledWith('file', pickedFile);
  expect(server.listRequests(previewRoute)[0].body).toBeInstanceOf(FormData);
});

test('shows why a file was rejected', async () => {
  await chooseFile(
    createServer().setError(previewRoute, 422, { message: 'Pick CSV.' }),
    pickedFile,
  );

  expect(await screen.findByText('Pick CSV.')).toBeOnTheScreen();
});

test('a cancelled picker sends nothing', async () => {
  const server = createServer();

  await chooseFile(server, null);

  expect(server.listRequests(previewRoute)).toEqual([]);
});
