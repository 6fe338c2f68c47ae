import {
  filterAssetsByWindow,
  type LibraryAsset,
} from '../../../../apps/mobile/src/domain/photos/photoMatching';
import type { Coordinates } from '../../../../apps/mobile/src/domain/venues/coordinates';
import type { PhotoLibrary } from '../../../../apps/mobile/src/ports/photos/photoLibrary';
import { createObservableValue, type ObservableValue } from '../observableValue';
import { createStagePhotoUri } from './stagePhoto';

export interface FakeAsset extends LibraryAsset {
  location: Coordinates | null;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  assets: ObservableValue<FakeAsset[]>;
}

export function createFakeAsset(
  localAssetId: string,
  takenAt: string,
  location: Coordinates | null,
): FakeAsset {
  const takenAtMs = Date.parse(takenAt);
  return { localAssetId, takenAtMs, modifiedAtMs: takenAtMs, fileName: `${localAssetId}.jpg`, location };
}

/** Two photos from the evening of 2023-06-10, taken 3 km and 300 km from Harbour Hall. */
const INITIAL_ASSETS = [
  createFakeAsset('3-km', '2023-06-10T21:30:00+02:00', { lat: 53.567, lng: 9.98 }),
  createFakeAsset('300-km', '2023-06-10T21:45:00+02:00', { lat: 50.842, lng: 9.98 }),
];

/** With limited access, the library exposes every second asset until `selectMoreAssets` is called. */
export function createFakePhotoLibrary(permission: PhotoLibrary['permission']): FakePhotoLibrary {
  const assets = createObservableValue(INITIAL_ASSETS);
  let isSelectionComplete = false;

  return {
    assets,
    permission,
    selectMoreAssets() {
      isSelectionComplete = true;
      return Promise.resolve(assets.setValue(assets.getValue()));
    },
    async listAssets(window) {
      const isRestricted = !isSelectionComplete && (await permission.getStatus()) === 'limited';
      return filterAssetsByWindow(assets.getValue(), window).filter(
        (_, index) => !isRestricted || index % 2 === 1,
      );
    },
    readAssetLocation(localAssetId) {
      const asset = assets.getValue().find((candidate) => candidate.localAssetId === localAssetId);
      return asset
        ? Promise.resolve(asset.location)
        : Promise.reject(new Error(`No asset for localAssetId=${localAssetId}`));
    },
    getAssetUri: createStagePhotoUri,
    subscribeToChanges: assets.subscribe,
  };
}
