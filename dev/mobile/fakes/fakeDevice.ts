import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import type { FakeDeviceOptions } from './fakeDeviceOptions';
import { createFakeGeocoder } from './places/fakeGeocoder';
import { createFakeDialogs, type FakeDialogs } from './system/fakeDialogs';
import { createFakeExternalLinks } from './system/fakeExternalLinks';

export interface FakeDevice extends Pick<
  Dependencies,
  'hideSplashScreen' | 'haptics' | 'externalLinks' | 'geocoder'
> {
  dialogs: FakeDialogs;
}

/** The device capabilities that the preview and the screen tests share. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const dialogs = createFakeDialogs();
  return {
    dialogs,
    hideSplashScreen: () => undefined,
    haptics: { playEffect: () => undefined },
    externalLinks: createFakeExternalLinks(dialogs),
    geocoder: createFakeGeocoder(options.geocoder),
  };
}
