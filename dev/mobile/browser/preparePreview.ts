import { createHttpAccountApi } from '../../../apps/mobile/src/adapters/account/httpAccountApi';
import { createHttpSyncApi } from '../../../apps/mobile/src/adapters/sync/httpSyncApi';
import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import { createFakeAppleAuthentication } from '../../server/fakeAppleAuthentication';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { fakeDeviceOptionsSchema } from '../fakes/fakeDeviceOptions';
import { sampleDataOptionsSchema, seedSampleData } from '../sampleData/seedSampleData';
import { BrowserDateField } from './BrowserDateField';
import { forwardBrowserEvents } from './browserEvents';
import { createBrowserFilePicker } from './browserFiles';
import { createBrowserPhotoFileStore } from './browserPhotoFileStore';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';
import { openPreviewConnection } from './previewConnection';
import { createPreviewPlaceSearch } from './previewPlaceSearch';

/** Resolves to false if another tab holds the lock. This tab holds it until it closes. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    // The timeout covers a reload, during which the previous page still holds the lock.
    navigator.locks
      .request('preview', { signal: AbortSignal.timeout(3000) }, () => new Promise(() => resolve(true)))
      .catch(() => resolve(false));
  });
}

/** Builds the dependencies that the URL parameters describe. Returns null if another tab runs the preview. */
export async function preparePreview(
  searchParameters: URLSearchParams,
): Promise<(Dependencies & FakeDevice) | null> {
  if (!(await acquireTabLock())) return null;

  const parameters = Object.fromEntries(searchParameters);
  const sampleDataOptions = sampleDataOptionsSchema.parse(parameters);
  // Each data set is a separate installation, so that sample data never mixes with a user's own.
  const namespace = sampleDataOptions.data;
  const deviceDefaults = sampleDataOptions.data === 'none' ? {} : { photos: 'granted' };
  const deviceOptions = fakeDeviceOptionsSchema.parse({ ...deviceDefaults, ...parameters });
  const fakeDevice = createFakeDevice(deviceOptions, createBrowserStorage(`${namespace}/system`));

  const apiUrl = parameters.api ?? process.env.EXPO_PUBLIC_API_URL ?? '';

  const dependencies = {
    ...fakeDevice,
    clock: { getNow: () => new Date() },
    generateId: () => crypto.randomUUID(),
    locale: navigator.language,
    openSqlConnection: (fileName: string) => openPreviewConnection(namespace, fileName, parameters.database),
    secureStorage: createBrowserStorage(`${namespace}/secure`),
    preferenceStorage: createBrowserStorage(`${namespace}/preferences`),
    photoFileStore: await createBrowserPhotoFileStore(namespace),
    sharing: createBrowserSharing(),
    photoPicker: createBrowserPhotoPicker(),
    placeSearch: await createPreviewPlaceSearch(),
    filePicker: createBrowserFilePicker(),
    hasServer: true,
    accountApi: createHttpAccountApi(apiUrl),
    syncApi: createHttpSyncApi(apiUrl),
    appleAuthentication: createFakeAppleAuthentication(apiUrl),
    DateField: BrowserDateField,
  };
  forwardBrowserEvents(fakeDevice);
  await seedSampleData(dependencies, sampleDataOptions);

  // End-to-end tests and the browser console inspect the fakes through this global.
  Object.assign(globalThis, { fakeDevice });
  // The screen benchmark measures the launch from this mark.
  performance.mark('appStart');
  return dependencies;
}
