import { getDocumentAsync } from 'expo-document-picker';

import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('gives a file of unknown type a content type', async () => {
  const asset = { uri: 'file:///cache/roster.csv', name: 'roster.csv' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickFile()).toEqual({ ...asset, type: 'application/octet-stream' });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});
