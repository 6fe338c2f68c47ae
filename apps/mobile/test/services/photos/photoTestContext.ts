import {
  createFakeAsset,
  createFakePhotoLibrary,
} from '../../../../../dev/mobile/fakes/photos/fakePhotoLibrary';
import { listEventPhotos } from '../../../src/services/photos/listPhotos';
import { createTestContext } from '../../support/testContext';

export const DEFAULT_SETTINGS = { autoPhotos: true, photoRadiusKm: 50 };

/** Defaults to the evening and the venue of the default test event. */
export function buildAsset(id, { takenAt = '2023-06-10T21:30+02:00', lat = 53.54, lng = 9.98 } = {}) {
  return createFakeAsset(id, takenAt, lat === null ? null : { lat, lng });
}

/** The URI of a library photo is its asset id. The file store can read the URI "pick". */
export async function createPhotoContext(assets = []) {
  const photoLibrary = createFakePhotoLibrary({ getStatus: async () => 'granted' });
  photoLibrary.assets.setValue(assets);
  photoLibrary.getAssetUri = (localAssetId) => localAssetId;
  jest.spyOn(photoLibrary, 'listAssets');
  jest.spyOn(photoLibrary, 'readAssetLocation');

  const context = await createTestContext({
    photoLibrary,
    photoPicker: { compressImage: async (uri) => uri },
  });
  await context.photoFileStore.writeFile('pick', Uint8Array.of(1, 2, 3));
  return context;
}

export async function listPhotoUris(context, event) {
  return (await listEventPhotos(context, event.id)).map(({ uri }) => uri);
}
