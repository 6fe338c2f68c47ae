import type { Coordinates } from '../../domain/venues/coordinates';

export interface GeocodedAddress extends Coordinates {
  street: string | null;
  city: string | null;
  countryCode: string | null;
}

export type GeocodeResult = { status: 'found'; addresses: GeocodedAddress[] } | { status: 'denied' };

export interface Geocoder {
  /** True if `searchAddresses` would show a permission prompt. */
  isPermissionPromptNeeded(): Promise<boolean>;
  /** Sends `query` to the platform's geocoder. Rejects if that is unreachable. */
  searchAddresses(query: string): Promise<GeocodeResult>;
}
