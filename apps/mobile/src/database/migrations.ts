import { sql } from 'kysely';
import type { Database } from './schema';

/** One SQL statement per string. */
export type Migration = readonly string[];

// Synced tables have no foreign keys, because a sync page can deliver an event before its venue, and no
// unique names, because two devices can create the same artist.
const createInitialSchema: Migration = [
  `CREATE TABLE artists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX artistsByNameKey ON artists (nameKey)',
  `CREATE TABLE venues (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    city TEXT,
    countryCode TEXT,
    lat REAL,
    lng REAL,
    locationPrecision TEXT NOT NULL,
    providerPlaceId TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX venuesByNameKey ON venues (nameKey)',
  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    endDate TEXT,
    role TEXT NOT NULL,
    artistIds TEXT NOT NULL,
    venueId TEXT NOT NULL,
    title TEXT,
    tourName TEXT,
    note TEXT,
    rating INTEGER,
    companions TEXT,
    setlist TEXT,
    cancelled INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    eventId TEXT NOT NULL,
    source TEXT NOT NULL,
    dismissed INTEGER NOT NULL,
    filePath TEXT,
    remoteUrl TEXT,
    uploadState TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photosByEventId ON photos (eventId)',
  `CREATE TABLE tombstones (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (tableName, id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID',
  `CREATE TABLE photoMatches (
    eventId TEXT NOT NULL,
    localAssetId TEXT NOT NULL,
    photoId TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    fileName TEXT NOT NULL,
    distanceKm REAL NOT NULL,
    PRIMARY KEY (eventId, localAssetId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE assetLocations (
    localAssetId TEXT PRIMARY KEY,
    modifiedAtMs REAL NOT NULL,
    lat REAL,
    lng REAL
  ) STRICT, WITHOUT ROWID`,
  'CREATE TABLE calendarEntries (eventId TEXT PRIMARY KEY, calendarEventId TEXT NOT NULL) STRICT, WITHOUT ROWID',
  'CREATE TABLE syncedTexts (id TEXT PRIMARY KEY, note TEXT, setlist TEXT) STRICT',
  `CREATE TABLE textConflicts (
    eventId TEXT NOT NULL,
    field TEXT NOT NULL,
    otherText TEXT NOT NULL,
    PRIMARY KEY (eventId, field, otherText)
  ) STRICT`,
  'CREATE TABLE unreconciledIds (tableName TEXT NOT NULL, ids TEXT NOT NULL) STRICT',
  // These partial indexes make the cost of a sync independent of the number of synced rows.
  `CREATE INDEX pendingArtists ON artists (deleted) WHERE syncState IN ('local', 'pending')`,
  `CREATE INDEX pendingVenues ON venues (deleted) WHERE syncState IN ('local', 'pending')`,
  `CREATE INDEX pendingEvents ON events (deleted) WHERE syncState IN ('local', 'pending')`,
  `CREATE INDEX pendingPhotos ON photos (deleted) WHERE syncState IN ('local', 'pending')`,
  `CREATE INDEX pendingTombstones ON tombstones (tableName, updatedAt, syncState)
    WHERE syncState IN ('local', 'pending')`,
  'CREATE INDEX deletedArtists ON artists (id) WHERE deleted = 1',
  'CREATE INDEX deletedVenues ON venues (id) WHERE deleted = 1',
  'CREATE INDEX deletedEvents ON events (updatedAt) WHERE deleted = 1',
  'CREATE INDEX eventsByDate ON events (date)',
  `CREATE INDEX photosToUpload ON photos (deleted) WHERE uploadState IN ('pending', 'failed')`,
  'CREATE INDEX photosToDownload ON photos (deleted) WHERE filePath IS NULL AND remoteUrl IS NOT NULL',
  'CREATE INDEX deletedPhotosWithFile ON photos (deleted) WHERE deleted = 1 AND filePath IS NOT NULL',
];

/** Append-only. `MIGRATIONS[index]` upgrades `user_version` from `index` to `index + 1`. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema];

/** Each migration runs in its own transaction, so a failure leaves the previous version intact. */
export async function applyMigrations(database: Database, migrations: readonly Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Database user_version=${storedVersion} exceeds supported version ${migrations.length}`);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
