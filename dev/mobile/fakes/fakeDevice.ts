import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import type { KeyValueStorage } from '../../../apps/mobile/src/ports/keyValueStorage';
import { createFakeCalendar, type FakeCalendar } from './fakeCalendar';
import type { FakeDeviceOptions } from './fakeDeviceOptions';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photos/fakePhotoLibrary';
import { createFakeGeocoder } from './places/fakeGeocoder';
import { createFakeDialogs, type FakeDialogs } from './system/fakeDialogs';
import { createFakeExternalLinks } from './system/fakeExternalLinks';
import { createFakePermission } from './system/fakePermission';

export interface FakeDevice extends Pick<
  Dependencies,
  'hideSplashScreen' | 'haptics' | 'externalLinks' | 'geocoder'
> {
  dialogs: FakeDialogs;
  photoLibrary: FakePhotoLibrary;
  calendar: FakeCalendar;
}

/** The device capabilities that the preview and the screen tests share. */
export function createFakeDevice(options: FakeDeviceOptions, storage: KeyValueStorage): FakeDevice {
  const dialogs = createFakeDialogs();
  const system = { dialogs, storage };
  return {
    dialogs,
    hideSplashScreen: () => undefined,
    haptics: { playEffect: () => undefined },
    externalLinks: createFakeExternalLinks(dialogs),
    geocoder: createFakeGeocoder(options.geocoder),
    photoLibrary: createFakePhotoLibrary(createFakePermission(system, 'photos', options.photos)),
    calendar: createFakeCalendar(system, options.calendar),
  };
}
