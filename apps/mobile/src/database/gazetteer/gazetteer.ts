import { Kysely } from 'kysely';
import { getSearchTokens } from '../../domain/search';
import type { PlaceSearch } from '../../ports/places/placeSearch';
import type { SqlConnection } from '../../ports/sqlConnection';
import { createSqliteDialect } from '../sqliteDialect';
import type { GazetteerDatabase, GazetteerSchema } from './gazetteerSchema';
import { findPlacesByKey, searchPlaces } from './placeQueries';

const MIN_QUERY_LENGTH = 2;

/** Calls `openConnection` at first use, and again at the next use if it failed. */
export function createGazetteer(openConnection: () => Promise<SqlConnection>): PlaceSearch {
  let databasePromise: Promise<GazetteerDatabase> | undefined;

  async function getDatabase(): Promise<GazetteerDatabase> {
    try {
      databasePromise ??= openConnection().then(
        (connection) => new Kysely<GazetteerSchema>({ dialect: createSqliteDialect(connection) }),
      );
      return await databasePromise;
    } catch (error) {
      databasePromise = undefined;
      throw error;
    }
  }

  return {
    async search(query, preferredCountryCodes) {
      if (getSearchTokens(query).join('').length < MIN_QUERY_LENGTH) return { venues: [], cities: [] };

      const database = await getDatabase();
      return {
        venues: await searchPlaces(database, 'venue', query, preferredCountryCodes),
        cities: await searchPlaces(database, 'city', query, preferredCountryCodes),
      };
    },
    findVenuesByKey: async (placeKeys) => findPlacesByKey(await getDatabase(), 'venue', placeKeys),
    findCitiesByKey: async (placeKeys) => findPlacesByKey(await getDatabase(), 'city', placeKeys),
  };
}
