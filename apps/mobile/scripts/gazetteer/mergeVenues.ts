import { getPlaceKey } from '../../src/domain/import/venues/placeKey';
import { getDistanceKm } from '../../src/domain/venues/coordinates';
import { listPlaceKeys } from './recordKeys';
import type { VenueRecord } from './venueCsv';

/** Sources place a stadium or a festival ground up to this far apart. */
const MAX_DUPLICATE_DISTANCE_KM = 1;

/** A shared alias is not enough: two halls of one building both have the building's name as an alias. */
function isSameVenue(first: VenueRecord, second: VenueRecord): boolean {
  return (
    getDistanceKm(first, second) <= MAX_DUPLICATE_DISTANCE_KM &&
    (listPlaceKeys(first).includes(getPlaceKey(second.name)) ||
      listPlaceKeys(second).includes(getPlaceKey(first.name)))
  );
}

/** Keeps the first record of each venue, and adds the names of its later records as aliases. */
export function mergeDuplicateVenues(venues: readonly VenueRecord[]): VenueRecord[] {
  const aliasesByVenue = new Map<VenueRecord, string[]>();
  const venuesById = new Map<string, VenueRecord>();
  const venuesByKey = new Map<string, VenueRecord[]>();

  for (const venue of venues) {
    const placeKeys = listPlaceKeys(venue);
    const namesakes = placeKeys.flatMap((placeKey) => venuesByKey.get(placeKey) ?? []);
    const original = venuesById.get(venue.id) ?? namesakes.find((namesake) => isSameVenue(namesake, venue));
    venuesById.set(venue.id, original ?? venue);
    if (original) {
      aliasesByVenue.get(original)?.push(venue.name, ...venue.aliases);
      continue;
    }
    aliasesByVenue.set(venue, [...venue.aliases]);
    for (const placeKey of placeKeys)
      venuesByKey.set(placeKey, [...(venuesByKey.get(placeKey) ?? []), venue]);
  }
  return [...aliasesByVenue].map(([venue, aliases]) => ({ ...venue, aliases }));
}
