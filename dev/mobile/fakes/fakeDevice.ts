import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import type { KeyValueStorage } from '../../../apps/mobile/src/ports/keyValueStorage';
import { FakeCameraPreview } from './ar/FakeCameraPreview';
import {
  createFakeCompass,
  createFakeLocationService,
  type FakeCompass,
  type FakeLocationService,
} from './ar/fakeSensors';
import { createFakeCalendar, type FakeCalendar } from './fakeCalendar';
import type { FakeDeviceOptions } from './fakeDeviceOptions';
import { createFakeStore, type FakeStore } from './fakeStore';
import { FakeAerialView } from './map/FakeAerialView';
import { FakeMapView } from './map/FakeMapView';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photos/fakePhotoLibrary';
import { createFakeGeocoder } from './places/fakeGeocoder';
import { FakeAppleButton } from './system/FakeAppleButton';
import { createFakeDialogs, type FakeDialogs } from './system/fakeDialogs';
import { createFakeExternalLinks } from './system/fakeExternalLinks';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './system/fakeNetworkStatus';
import { createFakePermission } from './system/fakePermission';

export interface FakeDevice extends Pick<
  Dependencies,
  'hideSplashScreen' | 'haptics' | 'externalLinks' | 'geocoder' | 'maps' | 'camera' | 'AppleButton'
> {
  dialogs: FakeDialogs;
  photoLibrary: FakePhotoLibrary;
  calendar: FakeCalendar;
  store: FakeStore;
  networkStatus: FakeNetworkStatus;
  location: FakeLocationService;
  compass: FakeCompass;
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
    store: createFakeStore(system, options.store),
    networkStatus: createFakeNetworkStatus(options.network === 'online'),
    maps: options.maps === 'available' ? { MapView: FakeMapView, AerialView: FakeAerialView } : null,
    camera: {
      permission: createFakePermission(system, 'camera', options.camera),
      Preview: FakeCameraPreview,
    },
    location: createFakeLocationService(system, options),
    compass: createFakeCompass(options),
    AppleButton: FakeAppleButton,
  };
}
