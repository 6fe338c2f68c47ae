import type { VenueFields } from '../../records';
import { getDistanceKm, type Coordinates } from '../../venues/coordinates';
import { createVenueFromPlace, createVenueInCity, type Place } from '../../venues/places';
import { UNKNOWN_VENUE } from '../../venues/venueIdentity';
import { resolveCity } from './cityResolution';
import { getPlaceKey, type City, type PlacesByKey } from './placeKey';
import { allowsCountry, inferCountryCode, isCountryQualifier } from './qualifiers';
import type { VenueCells, VenueQueries, VenueQuery } from './venueQueries';

/** Two positions with the same city name are in the same city within this distance. */
export const MAX_CITY_RADIUS_KM = 60;
/** A venue this near a city's center is in it under any city name: Brooklyn's are in New York City. */
const CITY_CENTER_RADIUS_KM = 10;
/** A file's position this near a city's center is that center, as in setlist.fm's data. */
const SAME_POSITION_RADIUS_KM = 0.02;

export interface GazetteerMatches {
  citiesByKey: PlacesByKey<City>;
  venuesByKey: PlacesByKey<Place>;
}

interface QueryResult {
  venue: VenueFields;
  query: VenueQuery;
  city: City | null;
}

/** What the file and the gazetteer say about a venue, regardless of the user's own venues. */
export interface LocatedVenue extends QueryResult {
  cells: VenueCells;
}

function isInCity(place: Place, city: City): boolean {
  return (
    getDistanceKm(place, city) <= (place.city === city.name ? MAX_CITY_RADIUS_KM : CITY_CENTER_RADIUS_KM)
  );
}

function locateQuery(
  query: VenueQuery,
  position: Coordinates | null,
  { citiesByKey, venuesByKey }: GazetteerMatches,
): QueryResult | null {
  const isNearPosition = (place: Place): boolean =>
    !position || getDistanceKm(place, position) <= MAX_CITY_RADIUS_KM;
  const namesakes = citiesByKey.get(query.cityKey) ?? [];
  const { city, candidates } = resolveCity(query, namesakes.filter(isNearPosition));

  const isInUnlistedTown = (place: Place): boolean =>
    getPlaceKey(place.city) === query.cityKey &&
    allowsCountry(query.qualifiers, place.countryCode) &&
    !namesakes.some((namesake) => isInCity(place, namesake));
  const possibleCities = city ? [city] : candidates;
  const [place, otherPlace] = (venuesByKey.get(query.nameKey) ?? [])
    .filter(isNearPosition)
    .filter(
      (venue) =>
        possibleCities.some((possibleCity) => isInCity(venue, possibleCity)) || isInUnlistedTown(venue),
    );

  // Within a known city, the rank decides between namesakes.
  if (place && (city || !otherPlace)) return { venue: createVenueFromPlace(place), query, city };
  return city && { venue: createVenueInCity(query.name, city), query, city };
}

/** The city keeps its region, which is then all that tells it from its namesakes. */
function createUnlocatedVenue(query: VenueQuery): QueryResult {
  const regions = query.qualifiers.filter((qualifier) => !isCountryQualifier(qualifier));
  const city = [query.city, ...regions.map((region) => region.text)].filter(Boolean).join(', ') || null;
  const countryCode = inferCountryCode(query.qualifiers);
  return { venue: { ...UNKNOWN_VENUE, name: query.name, city, countryCode }, query, city: null };
}

/** "NA" is a missing value rather than Namibia if the city exists only elsewhere. */
function removeMissingCountry(query: VenueQuery, { citiesByKey }: GazetteerMatches): VenueQuery {
  if (!citiesByKey.get(query.cityKey)?.every((city) => city.countryCode !== 'NA')) return query;
  return { ...query, qualifiers: query.qualifiers.filter((qualifier) => qualifier.text !== 'NA') };
}

function restoreLiteralText({ venue, query }: QueryResult): VenueFields {
  const { name, city, countryCode } = createUnlocatedVenue(query).venue;
  return { ...venue, name, city, countryCode };
}

/** Takes the file's position, else a gazetteer venue in the city, else the city's position, else none. */
export function locateVenue(
  cells: VenueCells,
  { candidates, fallback }: VenueQueries,
  matches: GazetteerMatches,
): LocatedVenue {
  const { position, isLiteral } = cells;
  const prepareQuery = (query: VenueQuery): VenueQuery =>
    isLiteral ? query : removeMissingCountry(query, matches);
  const located =
    candidates.map((query) => locateQuery(prepareQuery(query), position, matches)).find(Boolean) ??
    createUnlocatedVenue(prepareQuery(fallback));
  const venue = isLiteral ? restoreLiteralText(located) : located.venue;

  const isCityCenter =
    position && located.city && getDistanceKm(position, located.city) <= SAME_POSITION_RADIUS_KM;
  if (!position || isCityCenter) return { ...located, cells, venue };
  return { ...located, cells, venue: { ...venue, ...position, locationPrecision: 'exact' } };
}
