import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createExpoFilePicker } from '../../../src/adapters/import/expoFilePicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 2, bytes: async () => Uint8Array.of(104, 105) })),
}));

test('the picker accepts every type and copies the file to the cache', async () => {
  await createExpoFilePicker().pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('a cancelled pick returns null', async () => {
  expect(await createExpoFilePicker().pickFile()).toBeNull();
});

test('a picked file is read as bytes from its cached copy', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'gigs.csv', uri: 'file:///cache/1.csv' }],
  });

  const file = await createExpoFilePicker().pickFile();

  expect(File).toHaveBeenCalledWith('file:///cache/1.csv');
  expect(await file.readBytes()).toEqual(Uint8Array.of(104, 105));
});
