import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import { createNativePhotoPicker } from '../../../src/adapters/photos/nativePhotoPicker';
import { contentsByUri } from '../fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../fileSystemMock'));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const photoPicker = createNativePhotoPicker();

test('several photos can be picked without library access', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await photoPicker.pickImages();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 0,
    includeExtra: false,
    assetRepresentationMode: 'compatible',
    ...Platform.select({ android: { maxWidth: 2048, maxHeight: 2048 } }),
  });
});

test('a cancelled picker returns no images', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickImages()).toEqual([]);
});

test('an error code becomes a rejection', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickImages()).rejects.toThrow('errorCode=others');
});

test.each([
  { uri: 'file:///missing.jpg', width: 4000 },
  { uri: 'file:///corrupt.jpg', width: 0 },
  { uri: 'file:///corrupt.jpg', width: -1 },
  {},
])('the unreadable pick %j does not affect the others', async (asset) => {
  contentsByUri.set('file:///corrupt.jpg', []).set('file:///valid.jpg', [1]);
  launchImageLibrary.mockResolvedValue({ assets: [asset, { uri: 'file:///valid.jpg', width: 4000 }] });

  expect(await photoPicker.pickImages()).toEqual([null, 'file:///valid.jpg']);
});

test('compression only shrinks, to a long edge of 2048 px', async () => {
  Image.compress.mockResolvedValue('file:///small.jpg');

  await photoPicker.compressImage('file:///large.jpg');

  expect(Image.compress.mock.lastCall).toMatchObject([
    'file:///large.jpg',
    { compressionMethod: 'auto', maxWidth: 2048, maxHeight: 2048, output: 'jpg' },
  ]);
});

test('a result with a single slash becomes a standard file URI', async () => {
  Image.compress.mockResolvedValue('file:/cache/small.jpg');

  expect(await photoPicker.compressImage('file:///large.jpg')).toBe('file:///cache/small.jpg');
});
