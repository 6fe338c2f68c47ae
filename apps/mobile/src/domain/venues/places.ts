import type { VenueFields } from '../records';
import type { Coordinates } from './coordinates';

/** A gazetteer record: a venue or a city. */
export interface Place extends Coordinates {
  id: string;
  name: string;
  /** Equals `name` for a city. */
  city: string;
  /** The state or province of a city. Null for a venue. */
  region: string | null;
  countryCode: string;
}

export function createVenueFromPlace(place: Place): VenueFields {
  const { name, city, countryCode, lat, lng } = place;
  return { name, city, countryCode, lat, lng, locationPrecision: 'exact', providerPlaceId: place.id };
}

/** A venue at the approximate position of the city's center. */
export function createVenueInCity(name: string, city: Place): VenueFields {
  return { ...createVenueFromPlace(city), name, locationPrecision: 'city', providerPlaceId: null };
}
