import * as MediaLibrary from 'expo-media-library';
import { createExpoPhotoLibrary } from '../../../src/adapters/photos/expoPhotoLibrary';

jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image' },
  Query: jest.fn(),
  Asset: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  presentPermissionsPicker: jest.fn(),
  addListener: jest.fn(),
}));

const WINDOW = { startMs: 1000, endMs: 9000 };
const photoLibrary = createExpoPhotoLibrary();

function mockQuery(assets) {
  const query = {
    eq: jest.fn().mockReturnThis(),
    gte: jest.fn().mockReturnThis(),
    lt: jest.fn().mockReturnThis(),
    exeForMetadata: async () => assets,
  };
  MediaLibrary.Query.mockImplementation(() => query);
  return query;
}

test.each([
  ['getStatus', 'getPermissionsAsync'],
  ['requestAccess', 'requestPermissionsAsync'],
])('%s asks for read access to photos only', async (method, nativeFunction) => {
  MediaLibrary[nativeFunction].mockResolvedValue({ status: 'granted', accessPrivileges: 'all' });

  expect(await photoLibrary.permission[method]()).toBe('granted');
  expect(MediaLibrary[nativeFunction]).toHaveBeenCalledWith(false, ['photo']);
});

test('limited access differs from full access', async () => {
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges: 'limited' });

  expect(await photoLibrary.permission.getStatus()).toBe('limited');
});

test('the selection picker excludes videos', async () => {
  await photoLibrary.selectMoreAssets();

  expect(MediaLibrary.presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
});

test('the query selects images in a half-open window', async () => {
  const query = mockQuery([]);

  await photoLibrary.listAssets(WINDOW);

  expect(query.eq).toHaveBeenCalledWith('mediaType', 'image');
  expect(query.gte).toHaveBeenCalledWith('creationTime', 1000);
  expect(query.lt).toHaveBeenCalledWith('creationTime', 9000);
});

test('only assets with a creation time are listed', async () => {
  mockQuery([
    { id: 'ph://1', creationTime: 2000, modificationTime: null, filename: null },
    { id: 'ph://2', creationTime: null },
  ]);

  expect(await photoLibrary.listAssets(WINDOW)).toEqual([
    { localAssetId: 'ph://1', takenAtMs: 2000, modifiedAtMs: 0, fileName: '' },
  ]);
});

test.each([
  [
    { latitude: 51.5, longitude: 0 },
    { lat: 51.5, lng: 0 },
  ],
  [{ latitude: 0, longitude: 0 }, null],
  [{ latitude: NaN, longitude: NaN }, null],
  [null, null],
])('the location %p is read as %p', async (location, expected) => {
  MediaLibrary.Asset.mockImplementation(() => ({ getLocation: async () => location }));

  expect(await photoLibrary.readAssetLocation('ph://1')).toEqual(expected);
});

test('the asset id serves as the image URI', () => {
  expect(photoLibrary.getAssetUri('ph://1')).toBe('ph://1');
});

test('unsubscribing removes the change listener', () => {
  const remove = jest.fn();
  MediaLibrary.addListener.mockReturnValue({ remove });
  const unsubscribe = photoLibrary.subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
