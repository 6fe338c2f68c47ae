import { memoizeByIdentity } from '../../collections';
import type { Venue, VenueFields } from '../../records';
import { getDistanceKm, hasCoordinates } from '../../venues/coordinates';
import { areDuplicateVenues, getVenueKey, UNKNOWN_VENUE } from '../../venues/venueIdentity';
import { getPlaceKey, type City, type PlacesByKey } from './placeKey';
import { allowsCountry, isCountryQualifier } from './qualifiers';
import { MAX_CITY_RADIUS_KM, type LocatedVenue } from './venueLocation';
import type { VenueCells } from './venueQueries';

export interface StoredVenueIndex {
  venuesByNameKey: Map<string, Venue[]>;
  venuesByPlaceId: Map<string | null, Venue[]>;
  /** The gazetteer's cities for the stored venues' city names. */
  citiesByKey: PlacesByKey<City>;
}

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

/** Compares only what the row states: the user's "Portland" may be the smaller one. */
function fitsLocation(
  stored: Venue,
  cells: VenueCells,
  { venue, query, city }: LocatedVenue,
  index: StoredVenueIndex,
): boolean {
  if (stored.countryCode !== null && !allowsCountry(query.qualifiers, stored.countryCode)) return false;
  const isPositionStated = cells.position !== null || !query.qualifiers.every(isCountryQualifier);
  if (isPositionStated && areInDistantCities(stored, venue)) return false;
  if (venue.city === null) return isNamedVenue(venue);

  const { cityKey } = getVenueKeys(stored);
  const namesakes = index.citiesByKey.get(cityKey) ?? [];
  if (cityKey === getVenueKeys(venue).cityKey || namesakes.some((namesake) => namesake.id === city?.id))
    return true;
  // A stated region that fits no gazetteer city rules out the venues in those cities.
  return cityKey === query.cityKey && (!isPositionStated || namesakes.length === 0);
}

/** Returns the user's venue that a row means, or undefined if there is none or no clear one. */
export function findStoredVenue(
  cells: VenueCells,
  located: LocatedVenue,
  index: StoredVenueIndex,
): Venue | undefined {
  const { venue, query } = located;
  const { nameKey, venueKey } = getVenueKeys(venue);
  const namesakes = [...new Set([query.nameKey, nameKey])].flatMap(
    (key) => index.venuesByNameKey.get(key) ?? [],
  );
  const exactNamesakes = namesakes.filter((stored) => getVenueKeys(stored).venueKey === venueKey);
  const duplicate = exactNamesakes.find((stored) => areDuplicateVenues(stored, venue));
  if (duplicate || cells.isLiteral) return duplicate ?? exactNamesakes[0];

  const [match, otherMatch] = namesakes.filter((stored) => fitsLocation(stored, cells, located, index));
  if (match && (!otherMatch || (venue.city !== null && !areInDistantCities(match, otherMatch)))) return match;
  return venue.providerPlaceId === null ? undefined : index.venuesByPlaceId.get(venue.providerPlaceId)?.[0];
}
