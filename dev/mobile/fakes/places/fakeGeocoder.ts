import type { Geocoder } from '../../../../apps/mobile/src/ports/places/geocoder';
import type { FakeDeviceOptions } from '../fakeDeviceOptions';

const ADDRESS = { lat: 53.5496, lng: 9.9647, street: 'Reeperbahn', city: 'Hamburg', countryCode: 'DE' };

export function createFakeGeocoder(mode: FakeDeviceOptions['geocoder']): Geocoder {
  return {
    isPermissionPromptNeeded: () => Promise.resolve(mode === 'denied'),
    searchAddresses() {
      if (mode === 'unreachable') return Promise.reject(new Error('Fake geocoder mode=unreachable'));
      if (mode === 'denied') return Promise.resolve({ status: 'denied' });
      return Promise.resolve({ status: 'found', addresses: mode === 'empty' ? [] : [ADDRESS] });
    },
  };
}
