import { shareAsync } from 'expo-sharing';

import { shareCsvFile } from './shareCsvFile';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const content = '\ufeffí';

afterEach(() => jest.clearAllMocks());

test('writes UTF-8 with the byte order mark', async () => {
  await shareCsvFile('results.csv', content);

  expect([...mockWrite.mock.calls[0][0]]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xad]);
});

test('shares the cached file as CSV', async () => {
  await shareCsvFile('results.csv', content);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/results.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('shares nothing if the write fails', async () => {
  mockWrite.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareCsvFile('results.csv', content)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});
