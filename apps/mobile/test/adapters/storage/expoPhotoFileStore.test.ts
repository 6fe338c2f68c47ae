import { createExpoPhotoFileStore } from '../../../src/adapters/storage/expoPhotoFileStore';
import { contentsByUri, createDirectory, File } from '../fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../fileSystemMock'));

const FILE_PATH = 'photos/signed-out/1.jpg';
const FILE_URI = 'file:///documents/photos/signed-out/1.jpg';
const fileStore = createExpoPhotoFileStore();

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
});

test('paths are relative to the documents directory', () => {
  expect(fileStore.getUri(FILE_PATH)).toBe(FILE_URI);
});

test('writing creates the parent directories', async () => {
  await fileStore.writeFile(FILE_PATH, Uint8Array.of(1, 2));

  expect(createDirectory).toHaveBeenCalledWith('file:///documents/photos/signed-out', {
    intermediates: true,
    idempotent: true,
  });
  expect(contentsByUri.get(FILE_URI)).toEqual([1, 2]);
});

test('copying replaces an existing file', async () => {
  contentsByUri.set(FILE_URI, [1]).set('file:///cache/pick.jpg', [2]);

  await fileStore.copyFile('file:///cache/pick.jpg', FILE_PATH);

  expect(contentsByUri.get(FILE_URI)).toEqual([2]);
});

test('a stored photo opens as a File, which FormData accepts', async () => {
  contentsByUri.set(FILE_URI, [1]);

  expect(await fileStore.openFile(FILE_PATH)).toBeInstanceOf(File);
});

test('a missing file opens as null', async () => {
  expect(await fileStore.openFile(FILE_PATH)).toBeNull();
});

test('deleting is idempotent', async () => {
  contentsByUri.set(FILE_URI, [1]);

  await fileStore.deleteFile(FILE_PATH);
  await fileStore.deleteFile(FILE_PATH);

  expect(contentsByUri.size).toBe(0);
});
