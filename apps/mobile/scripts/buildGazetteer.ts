import { parseArgs } from 'node:util';
import { readCities } from './gazetteer/geonames';
import { GAZETTEER_PATH, listBundledVenueFiles } from './gazetteer/paths';
import { readVenueFile } from './gazetteer/venueCsv';
import { writeGazetteer } from './gazetteer/writeGazetteer';

const { values, positionals: extraVenuePaths } = parseArgs({
  allowPositionals: true,
  options: { output: { type: 'string', default: GAZETTEER_PATH } },
});

const venues = [...listBundledVenueFiles(), ...extraVenuePaths].flatMap(readVenueFile);
const cities = readCities();
const { venueCount, byteCount } = writeGazetteer(values.output, cities, venues);
const sizeMb = (byteCount / 1e6).toFixed(1);
console.log(`Wrote ${venueCount} venues and ${cities.length} cities to ${values.output} (${sizeMb} MB)`);
