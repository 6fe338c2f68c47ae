import { parseArgs } from 'node:util';
import { readCities } from './gazetteer/geonames';
import { GAZETTEER_PATH } from './gazetteer/paths';
import { readVenues } from './gazetteer/venueCsv';
import { writeGazetteer } from './gazetteer/writeGazetteer';

const { values, positionals: extraVenuePaths } = parseArgs({
  allowPositionals: true,
  options: { output: { type: 'string', default: GAZETTEER_PATH } },
});

const venues = readVenues(extraVenuePaths);
const cities = readCities();
const { venueCount, byteCount } = writeGazetteer(values.output, cities, venues);
const sizeMb = (byteCount / 1e6).toFixed(1);
console.log(`Wrote ${venueCount} venues and ${cities.length} cities to ${values.output} (${sizeMb} MB)`);
