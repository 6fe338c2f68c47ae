import { MAX_NAME_LENGTH } from '@concert-history/protocol/limits';
import SqliteDatabase from 'better-sqlite3';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  GAZETTEER_DDL,
  PLACE_KINDS,
  type PlaceKind,
  type PlaceRow,
} from '../../src/database/gazetteer/gazetteerSchema';
import { getSearchTokens } from '../../src/domain/search';
import { createCityLocator } from './cityLocator';
import type { CityRecord } from './geonames';
import { mergeDuplicateVenues } from './mergeVenues';
import { listPlaceKeys } from './recordKeys';
import type { VenueRecord } from './venueCsv';

interface PlaceEntry {
  kind: PlaceKind;
  row: PlaceRow;
  searchText: string;
  placeKeys: string[];
}

function createCityEntries(cities: readonly CityRecord[]): PlaceEntry[] {
  return cities.map((city, index) => ({
    kind: 'city',
    row: { ...city, id: index, sourceId: city.id, cityId: null },
    searchText: city.name,
    placeKeys: listPlaceKeys(city),
  }));
}

function createVenueEntries(venues: readonly VenueRecord[], cities: readonly CityRecord[]): PlaceEntry[] {
  const locateCity = createCityLocator(cities);
  const cityIds = new Map(cities.map((city, index) => [city, index]));
  const storableVenues = venues.filter((venue) => venue.name.length <= MAX_NAME_LENGTH);

  return mergeDuplicateVenues(storableVenues).map((venue, index) => {
    const city = locateCity(venue);
    const cityName = city?.name ?? venue.city;
    return {
      kind: 'venue',
      row: {
        ...venue,
        id: cities.length + index,
        sourceId: venue.id,
        city: cityName,
        cityId: (city && cityIds.get(city)) ?? null,
        region: null,
        regionCode: null,
        population: 0,
      },
      searchText: [venue.name, ...venue.aliases, cityName].join(' '),
      placeKeys: listPlaceKeys(venue),
    };
  });
}

function serializeEntries(entries: readonly PlaceEntry[]): Buffer {
  const database = new SqliteDatabase(':memory:').exec(GAZETTEER_DDL);
  const insertPlace = database.prepare(`INSERT INTO places VALUES
    (@id, @sourceId, @name, @city, @cityId, @region, @regionCode, @countryCode, @lat, @lng, @population)`);
  const insertToken = database.prepare('INSERT INTO placeTokens VALUES (?, ?, ?)');
  const insertKey = database.prepare('INSERT INTO placeKeys VALUES (?, ?, ?, ?)');

  database.transaction(() => {
    for (const { kind, row, searchText, placeKeys } of entries) {
      insertPlace.run(row);
      for (const token of new Set(getSearchTokens(searchText)))
        insertToken.run(PLACE_KINDS[kind], token, row.id);
      for (const [index, placeKey] of placeKeys.entries()) {
        const isAlias = index > 0;
        insertKey.run(PLACE_KINDS[kind], placeKey, row.id, Number(isAlias));
      }
    }
  })();
  const bytes = database.exec('VACUUM').serialize();
  database.close();
  return bytes;
}

/** Equal input gives equal bytes. The order of `cities` and `venues` is their search rank. */
export function writeGazetteer(
  outputPath: string,
  cities: readonly CityRecord[],
  venues: readonly VenueRecord[],
): { venueCount: number; byteCount: number } {
  const venueEntries = createVenueEntries(venues, cities);
  const bytes = serializeEntries([...createCityEntries(cities), ...venueEntries]);

  // The rename is atomic, so a running bundler never reads a partial file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, bytes);
  renameSync(temporaryPath, outputPath);
  return { venueCount: venueEntries.length, byteCount: bytes.length };
}
