import type {
  ArtistRecord,
  EventRecord,
  PulledPhotoRecord,
  VenueRecord,
} from '@concert-history/protocol/records';
import { getNameKey } from '../../domain/text';
import { parseArtistIds } from '../records/eventRepository';
import {
  toSqlBoolean,
  type EventRow,
  type PhotoRow,
  type Schema,
  type SyncColumns,
  type SyncedTableName,
} from '../schema';

export function toNamedRow<NamedRecord extends ArtistRecord | VenueRecord>(
  record: NamedRecord,
): Omit<NamedRecord, 'deleted'> & SyncColumns & { nameKey: string } {
  return {
    syncState: 'synced',
    nameKey: getNameKey(record.name),
    ...record,
    deleted: toSqlBoolean(record.deleted),
  };
}

export function toEventRow(record: EventRecord): EventRow {
  return {
    syncState: 'synced',
    ...record,
    artistIds: JSON.stringify(record.artistIds),
    cancelled: toSqlBoolean(record.cancelled),
    deleted: toSqlBoolean(record.deleted),
  };
}

export function toPhotoRow(record: PulledPhotoRecord): PhotoRow {
  return {
    ...record,
    dismissed: toSqlBoolean(record.dismissed),
    deleted: toSqlBoolean(record.deleted),
    filePath: null,
    uploadState: 'none',
    syncState: 'synced',
  };
}

/** Converts column types for the wire. Parsing the result with its schema removes the device's own columns. */
export function toUnvalidatedRecord(row: Schema[SyncedTableName]): object {
  const deleted = row.deleted === 1;
  if ('artistIds' in row) {
    return { ...row, deleted, cancelled: row.cancelled === 1, artistIds: parseArtistIds(row) };
  }
  return 'dismissed' in row ? { ...row, deleted, dismissed: row.dismissed === 1 } : { ...row, deleted };
}
