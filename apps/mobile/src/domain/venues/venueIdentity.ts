import type { LocationPrecision, Venue, VenueFields } from '../records';
import { getNameKey, normalizeLine } from '../text';
import { getDistanceKm, hasCoordinates } from './coordinates';

const MAX_DUPLICATE_DISTANCE_KM = 0.5;
const PRECISION_RANKS: Record<LocationPrecision, number> = { unknown: 0, city: 1, exact: 2 };

export const UNKNOWN_VENUE: VenueFields = {
  name: 'Unknown venue',
  city: null,
  countryCode: null,
  lat: null,
  lng: null,
  locationPrecision: 'unknown',
  providerPlaceId: null,
};

/** Takes the place of a venue whose event sync has delivered first. It has no row. */
export const UNDELIVERED_VENUE: Venue = { ...UNKNOWN_VENUE, id: 'missing' };

/** Returns only the `VenueFields` properties of `venue`, normalized for storage. */
export function normalizeVenueFields(venue: VenueFields): VenueFields {
  return {
    name: normalizeLine(venue.name),
    city: normalizeLine(venue.city ?? '') || null,
    countryCode: venue.countryCode,
    lat: venue.lat,
    lng: venue.lng,
    locationPrecision: venue.locationPrecision,
    providerPlaceId: venue.providerPlaceId,
  };
}

/** Identifies a city. Namesakes in different countries have different keys. */
export function getCityKey(venue: VenueFields): string {
  return `${getNameKey(venue.city ?? '')}\n${venue.countryCode ?? ''}`;
}

/** Equal for duplicates, and for namesakes at different positions in one city. */
export function getVenueKey(venue: VenueFields): string {
  return `${getNameKey(venue.name)}\n${getCityKey(venue)}`;
}

export function areDuplicateVenues(first: VenueFields, second: VenueFields): boolean {
  const hasSamePosition =
    hasCoordinates(first) && hasCoordinates(second)
      ? getDistanceKm(first, second) <= MAX_DUPLICATE_DISTANCE_KM
      : first.lat === null && second.lat === null;
  return hasSamePosition && getVenueKey(first) === getVenueKey(second);
}

/** Returns `target` with the position of `source` if that is more precise, else `target` itself. */
export function mergeVenuePosition<Target extends VenueFields>(target: Target, source: VenueFields): Target {
  if (PRECISION_RANKS[source.locationPrecision] <= PRECISION_RANKS[target.locationPrecision]) return target;
  const { lat, lng, locationPrecision, providerPlaceId } = source;
  return { ...target, lat, lng, locationPrecision, providerPlaceId };
}

/** True if the names match and neither city nor country contradicts. */
function areLikelySameVenue(first: VenueFields, second: VenueFields): boolean {
  const isCompatible = (firstText: string | null, secondText: string | null): boolean =>
    firstText === null || secondText === null || getNameKey(firstText) === getNameKey(secondText);
  return (
    isCompatible(first.countryCode, second.countryCode) &&
    isCompatible(first.name, second.name) &&
    isCompatible(first.city, second.city)
  );
}

/** Finds a duplicate of `edited`, or a namesake that `original` did not have before the edit. */
export function findVenueToMerge(
  venues: readonly Venue[],
  edited: Venue,
  original: VenueFields,
): Venue | undefined {
  const namesakes = venues.filter((venue) => venue.id !== edited.id && areLikelySameVenue(venue, edited));
  return (
    namesakes.find((venue) => areDuplicateVenues(venue, edited)) ??
    namesakes.find((venue) => !areLikelySameVenue(venue, original))
  );
}
