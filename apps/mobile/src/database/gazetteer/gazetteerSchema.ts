import type { Kysely } from 'kysely';
import type { City } from '../../domain/import/venues/placeKey';
import type { SqlBoolean } from '../schema';

/** SQLite stores 0 and 1 without a payload byte. */
export const PLACE_KINDS = { venue: 0, city: 1 } as const;
export type PlaceKind = keyof typeof PLACE_KINDS;

export interface PlaceRow extends Omit<City, 'id'> {
  /** Ascending in search rank within each kind. */
  id: number;
  /** `Place.id`, which is stable across builds. */
  sourceId: string;
  /** The row of a venue's city. Null for a city, and for a venue in a settlement without a row. */
  cityId: number | null;
}

export interface GazetteerSchema {
  places: PlaceRow;
  /** The tokens of a city's name, and of a venue's name, aliases and city. */
  placeTokens: { kind: number; token: string; placeId: number };
  /** `getPlaceKey` of each name, alias and alternate name. */
  placeKeys: { kind: number; placeKey: string; placeId: number; isAlias: SqlBoolean };
}

export type GazetteerDatabase = Kysely<GazetteerSchema>;

export const GAZETTEER_DDL = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    sourceId TEXT NOT NULL,
    name TEXT NOT NULL,
    city TEXT NOT NULL,
    cityId INTEGER,
    region TEXT,
    regionCode TEXT,
    countryCode TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    population INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX placesByCityId ON places (cityId) WHERE cityId IS NOT NULL;
  CREATE TABLE placeTokens (
    kind INTEGER, token TEXT, placeId INTEGER, PRIMARY KEY (kind, token, placeId)
  ) STRICT, WITHOUT ROWID;
  CREATE TABLE placeKeys (
    kind INTEGER, placeKey TEXT, placeId INTEGER, isAlias INTEGER NOT NULL, PRIMARY KEY (kind, placeKey, placeId)
  ) STRICT, WITHOUT ROWID;
`;
