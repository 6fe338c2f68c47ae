import type { SyncedTableName } from '@concert-history/protocol/records';
import type { Kysely } from 'kysely';
import type {
  Artist,
  ConcertEvent,
  EventId,
  IsoDateTime,
  PhotoId,
  SyncState,
  Venue,
} from '../domain/records';
import type { EventTexts, TextConflict } from '../domain/sync/textConflicts';

export type SqlBoolean = 0 | 1;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

export interface SyncColumns {
  updatedAt: IsoDateTime;
  deleted: SqlBoolean;
  syncState: SyncState;
}

export interface ArtistRow extends Artist, SyncColumns {
  /** `getNameKey(name)`. */
  nameKey: string;
}

export interface VenueRow extends Venue, SyncColumns {
  /** `getNameKey(name)`. */
  nameKey: string;
}

export interface EventRow extends Omit<ConcertEvent, 'artistIds' | 'cancelled'>, SyncColumns {
  /** A JSON array of artist ids. */
  artistIds: string;
  cancelled: SqlBoolean;
}

/** A manual photo, or the dismissal of an automatic one. */
export interface PhotoRow extends SyncColumns {
  id: PhotoId;
  eventId: EventId;
  source: 'auto' | 'manual';
  dismissed: SqlBoolean;
  createdAt: IsoDateTime;
  /** Null until the file is on this device. Not synced. */
  filePath: string | null;
  remoteUrl: string | null;
  uploadState: 'none' | 'pending' | 'uploaded' | 'failed';
}

export type { SyncedTableName };

/** What remains of a purged row, so that its deletion still propagates. */
export interface TombstoneRow {
  tableName: SyncedTableName;
  id: string;
  updatedAt: IsoDateTime;
  syncState: SyncState;
}

export interface PhotoMatchRow {
  eventId: EventId;
  localAssetId: string;
  photoId: PhotoId;
  takenAt: IsoDateTime;
  fileName: string;
  distanceKm: number;
}

export interface AssetLocationRow {
  localAssetId: string;
  /** The version of the asset that the location was read from. */
  modifiedAtMs: number;
  lat: number | null;
  lng: number | null;
}

export interface CalendarEntryRow {
  eventId: EventId;
  calendarEventId: string;
}

/** The note and setlist that the server last had. An event without either has no row. */
export interface SyncedTextsRow extends EventTexts {
  id: EventId;
}

/** Rows from another database that have not been checked for duplicates and deleted references. */
export interface UnreconciledIdsRow {
  tableName: SyncedTableName;
  /** A JSON array. */
  ids: string;
}

export interface Schema {
  artists: ArtistRow;
  venues: VenueRow;
  events: EventRow;
  photos: PhotoRow;
  tombstones: TombstoneRow;
  metadata: { key: string; value: string };
  photoMatches: PhotoMatchRow;
  assetLocations: AssetLocationRow;
  calendarEntries: CalendarEntryRow;
  syncedTexts: SyncedTextsRow;
  textConflicts: TextConflict;
  unreconciledIds: UnreconciledIdsRow;
}

/** Inside a transaction callback, use its `transaction` argument: the outer instance deadlocks. */
export type Database = Kysely<Schema>;
