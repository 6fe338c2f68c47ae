import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCities, type CityRecord } from '../../apps/mobile/scripts/gazetteer/geonames';
import { GAZETTEER_PATH } from '../../apps/mobile/scripts/gazetteer/paths';
import { readVenues, type VenueRecord } from '../../apps/mobile/scripts/gazetteer/venueCsv';
import { writeGazetteer } from '../../apps/mobile/scripts/gazetteer/writeGazetteer';
import { createGazetteer } from '../../apps/mobile/src/database/gazetteer/gazetteer';
import type { PlaceSearch } from '../../apps/mobile/src/ports/places/placeSearch';
import { openNodeSqlConnection } from '../node/nodeSqlConnection';

/** Builds a gazetteer for a test or benchmark. Its file is unlinked once the connection is open. */
export function createTemporaryGazetteer(
  cities: readonly CityRecord[],
  venues: readonly VenueRecord[],
): PlaceSearch {
  const directory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  const filePath = path.join(directory, 'gazetteer.db');
  writeGazetteer(filePath, cities, venues);
  const connection = openNodeSqlConnection(filePath);
  rmSync(directory, { recursive: true });
  return createGazetteer(() => Promise.resolve(connection));
}

/** Opens the app's asset, building it first if it is missing. */
export function openBundledGazetteer(): PlaceSearch {
  return createGazetteer(() => {
    if (!existsSync(GAZETTEER_PATH)) writeGazetteer(GAZETTEER_PATH, readCities(), readVenues([]));
    return Promise.resolve(openNodeSqlConnection(GAZETTEER_PATH));
  });
}
