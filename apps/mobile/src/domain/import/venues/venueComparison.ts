import { memoizeByIdentity } from '../../collections';
import type { VenueFields } from '../../records';
import { getDistanceKm, hasCoordinates } from '../../venues/coordinates';
import { getVenueKey, UNKNOWN_VENUE } from '../../venues/venueIdentity';
import { getPlaceKey } from './placeKey';
import { MAX_CITY_RADIUS_KM } from './venueLocation';

export const getVenueKeys = memoizeByIdentity((venue: VenueFields) => ({
  venueKey: getVenueKey(venue),
  nameKey: getPlaceKey(venue.name),
  cityKey: getPlaceKey(venue.city ?? ''),
}));

export function isNamedVenue(venue: VenueFields): boolean {
  return venue.name !== UNKNOWN_VENUE.name;
}

/** True only if both have a position. */
export function areInDistantCities(first: VenueFields, second: VenueFields): boolean {
  return hasCoordinates(first) && hasCoordinates(second) && getDistanceKm(first, second) > MAX_CITY_RADIUS_KM;
}
