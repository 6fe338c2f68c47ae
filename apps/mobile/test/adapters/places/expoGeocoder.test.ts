import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createExpoGeocoder } from '../../../src/adapters/places/expoGeocoder';

jest.mock('expo-location', () => ({
  geocodeAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { latitude: 53.55, longitude: 9.96 };
const geocoder = createExpoGeocoder();

beforeEach(() => {
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.geocodeAsync.mockResolvedValue([POSITION]);
  Location.reverseGeocodeAsync.mockResolvedValue([]);
});

test.each([
  [
    [{ street: 'Reeperbahn', city: 'Hamburg', isoCountryCode: 'DE' }],
    { street: 'Reeperbahn', city: 'Hamburg', countryCode: 'DE' },
  ],
  [[{ city: null, subregion: 'Steinburg' }], { street: null, city: 'Steinburg', countryCode: null }],
  [[], { street: null, city: null, countryCode: null }],
])('the reverse lookup %j describes the position as %j', async (addresses, expected) => {
  Location.reverseGeocodeAsync.mockResolvedValue(addresses);

  expect(await geocoder.searchAddresses('Docks')).toEqual({
    status: 'found',
    addresses: [{ lat: 53.55, lng: 9.96, ...expected }],
  });
});

test('a search makes at most three reverse lookups', async () => {
  Location.geocodeAsync.mockResolvedValue(Array(10).fill(POSITION));

  await geocoder.searchAddresses('Docks');

  expect(Location.reverseGeocodeAsync).toHaveBeenCalledTimes(3);
});

test('only Android refuses a search without the location permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  const { status } = await geocoder.searchAddresses('Docks');

  expect(status).toBe(Platform.select({ ios: 'found', android: 'denied' }));
});

test('only Android announces a permission prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await geocoder.isPermissionPromptNeeded()).toBe(Platform.OS === 'android');
});
