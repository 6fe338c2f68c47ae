import { groupByKey, groupByKeys } from '../../src/domain/collections';
import { getPlaceKey } from '../../src/domain/import/venues/placeKey';
import { getDistanceKm } from '../../src/domain/venues/coordinates';
import type { CityRecord } from './geonames';
import { listPlaceKeys } from './recordKeys';
import type { VenueRecord } from './venueCsv';

const MAX_NAMED_CITY_DISTANCE_KM = 60;

/** A city's radius grows with the square root of its population, so a borough loses to its city. */
function getRelativeDistance(venue: VenueRecord, city: CityRecord): number {
  const centerOffsetKm = 1;
  return (getDistanceKm(venue, city) + centerOffsetKm) / Math.sqrt(city.population);
}

function findNearestCity(venue: VenueRecord, cities: readonly CityRecord[]): CityRecord | undefined {
  const distances = cities.map((city) => getRelativeDistance(venue, city));
  return cities[distances.indexOf(Math.min(...distances))];
}

/** The locator finds the nearby city that a venue names, or the nearest city if it names none. */
export function createCityLocator(
  cities: readonly CityRecord[],
): (venue: VenueRecord) => CityRecord | undefined {
  const citiesByKey = groupByKeys(cities, listPlaceKeys);
  const citiesByCountry = groupByKey(cities, (city) => city.countryCode);

  return (venue) => {
    if (venue.city === '') return findNearestCity(venue, citiesByCountry.get(venue.countryCode) ?? []);

    const namesakes = (citiesByKey.get(getPlaceKey(venue.city)) ?? []).filter(
      (city) =>
        city.countryCode === venue.countryCode && getDistanceKm(venue, city) <= MAX_NAMED_CITY_DISTANCE_KM,
    );
    return namesakes.find((city) => city.name === venue.city) ?? namesakes[0];
  };
}
