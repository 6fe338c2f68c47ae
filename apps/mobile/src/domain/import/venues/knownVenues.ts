import type { VenueDraft } from '../../records';
import { getDistanceKm, hasCoordinates } from '../../venues/coordinates';
import { areDuplicateVenues } from '../../venues/venueIdentity';
import type { City, PlacesByKey } from './placeKey';
import { allowsCountry, isCountryQualifier } from './qualifiers';
import { areInDistantCities, getVenueKeys, isNamedVenue } from './venueComparison';
import type { LocatedVenue } from './venueLocation';

/** Two exact positions further apart are two venues. */
const MAX_VENUE_RADIUS_KM = 2;

/** The user's venues, and those that the file has introduced so far. */
export interface KnownVenues {
  venuesByNameKey: Map<string, VenueDraft[]>;
  venuesByPlaceId: Map<string | null, VenueDraft[]>;
  /** The gazetteer's cities for the city names of the user's venues. */
  citiesByKey: PlacesByKey<City>;
}

function statesRegionOrPosition({ cells, query }: LocatedVenue): boolean {
  return cells.position !== null || !query.qualifiers.every(isCountryQualifier);
}

/** Venues are registered in descending order of this, so that "Hall" can mean the file's "Hall, Leeds". */
export function getSpecificity(located: LocatedVenue): number {
  if (statesRegionOrPosition(located)) return 4;
  return (located.query.city === '' ? 0 : 2) + Math.sign(located.query.qualifiers.length);
}

function contradictsPosition(known: VenueDraft, located: LocatedVenue): boolean {
  const { position } = located.cells;
  if (position && known.locationPrecision === 'exact' && hasCoordinates(known)) {
    return getDistanceKm(known, position) > MAX_VENUE_RADIUS_KM;
  }
  return statesRegionOrPosition(located) && areInDistantCities(known, located.venue);
}

/** Compares only what the row states: the user's "Portland" may be the smaller one. */
function fitsLocation(known: VenueDraft, located: LocatedVenue, citiesByKey: PlacesByKey<City>): boolean {
  const { venue, query, city } = located;
  const { cityKey } = getVenueKeys(known);
  const namesakes = citiesByKey.get(cityKey);
  const fitsCity =
    cityKey === getVenueKeys(venue).cityKey ||
    (venue.city === null && isNamedVenue(venue)) ||
    namesakes?.some((namesake) => namesake.id === city?.id) ||
    (cityKey === query.cityKey && !statesRegionOrPosition(located));
  if (!fitsCity || contradictsPosition(known, located)) return false;
  return known.countryCode === null || allowsCountry(query.qualifiers, known.countryCode);
}

function findKnownVenue(located: LocatedVenue, knownVenues: KnownVenues): VenueDraft | undefined {
  const { venue, query, cells } = located;
  const { nameKey, venueKey } = getVenueKeys(venue);
  const listNamesakes = (key: string): VenueDraft[] => knownVenues.venuesByNameKey.get(key) ?? [];
  const namesakes =
    nameKey === query.nameKey ? listNamesakes(nameKey) : [query.nameKey, nameKey].flatMap(listNamesakes);
  const exactNamesakes = namesakes.filter((known) => getVenueKeys(known).venueKey === venueKey);
  const duplicate = exactNamesakes.find((known) => areDuplicateVenues(known, venue));
  if (duplicate || cells.isLiteral) return duplicate ?? exactNamesakes[0];

  const [match, otherMatch] = namesakes.filter((known) =>
    fitsLocation(known, located, knownVenues.citiesByKey),
  );
  if (match && (!otherMatch || (venue.city !== null && !areInDistantCities(match, otherMatch)))) return match;
  return venue.providerPlaceId === null
    ? undefined
    : knownVenues.venuesByPlaceId.get(venue.providerPlaceId)?.[0];
}

/** Returns the known venue that a row clearly means. Otherwise adds the row's venue to `knownVenues`. */
export function registerVenue(located: LocatedVenue, knownVenues: KnownVenues): VenueDraft {
  const knownVenue = findKnownVenue(located, knownVenues);
  if (knownVenue) return knownVenue;

  const { nameKey } = getVenueKeys(located.venue);
  const namesakes = knownVenues.venuesByNameKey.get(nameKey) ?? [];
  namesakes.push(located.venue);
  knownVenues.venuesByNameKey.set(nameKey, namesakes);
  return located.venue;
}
