import { sql, type RawBuilder } from 'kysely';
import { groupByKey } from '../../domain/collections';
import { getPlaceKey, type City, type PlacesByKey } from '../../domain/import/venues/placeKey';
import { getSearchTokens } from '../../domain/search';
import type { Place } from '../../domain/venues/places';
import { buildValueList } from '../bulkStatements';
import { PLACE_KINDS, type GazetteerDatabase, type PlaceKind } from './gazetteerSchema';

const PLACE_COLUMNS = ['sourceId as id', 'name', 'city', 'region', 'countryCode', 'lat', 'lng'] as const;
const MAX_RESULT_COUNTS: Record<PlaceKind, number> = { venue: 20, city: 8 };
const MAX_CANDIDATE_COUNT = 500;
const MAX_TOKEN_COUNT = 12;
const LAST_CODE_POINT = '\u{10FFFF}';

// A large city has over 100 alternate names, so a short prefix of one is not evidence of a match.
const MIN_COMPLETION_PREFIX_LENGTH = 5;
const MAX_COMPLETION_LENGTH = 3;

type IdQuery = RawBuilder<number>;

/** Drops a leading article, so that "the round" finds Roundhouse. */
function getQueryTokens(query: string): string[] {
  const tokens = getSearchTokens(query).slice(0, MAX_TOKEN_COUNT);
  return tokens[0] === 'the' && tokens.length > 1 ? tokens.slice(1) : tokens;
}

function selectByKey(kind: PlaceKind, placeKey: string): IdQuery {
  return sql`SELECT placeId FROM placeKeys WHERE kind = ${PLACE_KINDS[kind]} AND placeKey = ${placeKey}`;
}

function selectByKeyPrefix(kind: PlaceKind, prefix: string): IdQuery {
  return sql`SELECT placeId FROM placeKeys
    WHERE kind = ${PLACE_KINDS[kind]} AND placeKey BETWEEN ${prefix} AND ${prefix + LAST_CODE_POINT}`;
}

/** A venue's aliases are mostly former names, whereas a city's are its names in other languages. */
function selectByNamePrefix(kind: PlaceKind, prefix: string): IdQuery {
  const keyMatches = selectByKeyPrefix(kind, prefix);
  return kind === 'venue' ? sql`${keyMatches} AND NOT isAlias` : keyMatches;
}

/** Matches keys that equal `prefix` or lack only a few letters: "munch" finds München. */
function selectByKeyCompletion(kind: PlaceKind, prefix: string): IdQuery {
  if (prefix.length < MIN_COMPLETION_PREFIX_LENGTH) return selectByKey(kind, prefix);
  return sql`${selectByKeyPrefix(kind, prefix)} AND length(placeKey) <= ${prefix.length + MAX_COMPLETION_LENGTH}`;
}

/** A venue also matches through an alternate name of its city. */
function selectByTokenPrefix(kind: PlaceKind, prefix: string): IdQuery {
  const tokenMatches: IdQuery = sql`SELECT placeId FROM placeTokens
    WHERE kind = ${PLACE_KINDS[kind]} AND token BETWEEN ${prefix} AND ${prefix + LAST_CODE_POINT}`;
  // A prefix of up to three ASCII letters equals some city's alternate name mostly by chance.
  if (kind === 'city' || /^\w{1,3}$/.test(prefix)) return tokenMatches;
  return sql`SELECT placeId FROM (${tokenMatches}
    UNION ALL SELECT id FROM places WHERE cityId IN (${selectByKeyCompletion('city', prefix)}))`;
}

/** Ranks exact matches, then `preferredCountryCodes`, then names that start with `query`, then search rank. */
export function searchPlaces(
  database: GazetteerDatabase,
  kind: PlaceKind,
  query: string,
  preferredCountryCodes: readonly string[],
): Promise<Place[]> {
  const placeKey = getPlaceKey(query);
  const tokenQueries = getQueryTokens(query).map((token) => selectByTokenPrefix(kind, token));
  const candidateIds: IdQuery = sql`(
    SELECT placeId FROM (
      SELECT DISTINCT placeId FROM (${sql.join(tokenQueries, sql` INTERSECT `)})
      ORDER BY placeId LIMIT ${MAX_CANDIDATE_COUNT}
    ) UNION ALL ${selectByKeyCompletion(kind, placeKey)}
  )`;

  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('places.id', 'in', candidateIds)
    .orderBy(sql`places.id IN (${selectByKey(kind, placeKey)})`, 'desc')
    .orderBy(sql`countryCode IN ${buildValueList(preferredCountryCodes)}`, 'desc')
    .orderBy(sql`places.id IN (${selectByNamePrefix(kind, placeKey)})`, 'desc')
    .orderBy('places.id')
    .limit(MAX_RESULT_COUNTS[kind])
    .execute();
}

/** Runs one statement for any number of `placeKeys`. */
export async function findPlacesByKey(
  database: GazetteerDatabase,
  kind: PlaceKind,
  placeKeys: readonly string[],
): Promise<PlacesByKey<City>> {
  const rows = await database
    .selectFrom('placeKeys')
    .innerJoin('places', 'places.id', 'placeKeys.placeId')
    .select([...PLACE_COLUMNS, 'regionCode', 'population', 'placeKey'])
    .where('kind', '=', PLACE_KINDS[kind])
    .where('placeKey', 'in', buildValueList(placeKeys))
    .orderBy('places.id')
    .execute();
  return groupByKey(rows, (row) => row.placeKey);
}
