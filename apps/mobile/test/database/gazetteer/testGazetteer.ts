import path from 'node:path';
import { createTemporaryGazetteer } from '../../../../../dev/import/nodeGazetteer';
import { readCities } from '../../../scripts/gazetteer/geonames';
import { VENUE_DIRECTORY } from '../../../scripts/gazetteer/paths';
import { readVenueFile } from '../../../scripts/gazetteer/venueCsv';

const COUNTRY_CODES = new Set(['AT', 'CA', 'DE', 'GB', 'NA', 'NL', 'PT', 'US', 'FR', 'ES', 'AU']);

export const SEED_PATH = path.join(VENUE_DIRECTORY, 'seed.csv');

/** The seed venues and the real cities of the countries that tests use, which builds faster than all. */
export function createTestGazetteer() {
  const cities = readCities().filter((city) => COUNTRY_CODES.has(city.countryCode));
  return createTemporaryGazetteer(cities, readVenueFile(SEED_PATH));
}
