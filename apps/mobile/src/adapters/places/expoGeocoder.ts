import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { GeocodedAddress, Geocoder } from '../../ports/places/geocoder';

/** Each result costs one more request, and the platform limits bursts. */
const MAX_RESULT_COUNT = 3;

async function describePosition({
  latitude,
  longitude,
}: Location.LocationGeocodedLocation): Promise<GeocodedAddress> {
  const [address] = await Location.reverseGeocodeAsync({ latitude, longitude });
  return {
    lat: latitude,
    lng: longitude,
    street: address?.street ?? null,
    city: address?.city ?? address?.subregion ?? null,
    countryCode: address?.isoCountryCode ?? null,
  };
}

/** Only Android's geocoder requires the location permission. */
export function createExpoGeocoder(): Geocoder {
  return {
    async isPermissionPromptNeeded() {
      if (Platform.OS !== 'android') return false;
      const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
      return !granted && canAskAgain;
    },
    async searchAddresses(query) {
      if (Platform.OS === 'android' && !(await Location.requestForegroundPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const addresses: GeocodedAddress[] = [];
      for (const position of (await Location.geocodeAsync(query)).slice(0, MAX_RESULT_COUNT)) {
        addresses.push(await describePosition(position));
      }
      return { status: 'found', addresses };
    },
  };
}
