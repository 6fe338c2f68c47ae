import {
  artistSchema,
  eventSchema,
  photoSchema,
  tombstoneSchema,
  venueSchema,
} from '@concert-history/protocol/records';
import type { Changes } from '@concert-history/protocol/sync';
import type { ZodError } from 'zod';
import type { Database, Schema, SqlBoolean, SyncedTableName } from '../../../database/schema';
import {
  listPendingRows,
  listPendingTombstones,
  type PendingRowFilter,
} from '../../../database/sync/pendingRepository';
import { toUnvalidatedRecord } from '../../../database/sync/recordMapping';
import type { RowVersion } from '../../../domain/sync/rowResolution';
import type { HeldBackRow } from '../../../domain/sync/syncStatus';

/** `record` is a valid element of `Changes[listName]`. */
export interface PendingRecord {
  listName: keyof Changes;
  record: { id: string };
}

export type PushScope = 'all' | 'deletions';

const RECORD_SCHEMAS = {
  artists: artistSchema,
  venues: venueSchema,
  events: eventSchema,
  photos: photoSchema,
};

/** After any prefix of this order, every live event on the server has its artists and its venue. */
const PUSH_ORDER: { tableName: SyncedTableName; deleted: SqlBoolean }[] = [
  { tableName: 'artists', deleted: 0 },
  { tableName: 'venues', deleted: 0 },
  { tableName: 'events', deleted: 0 },
  { tableName: 'events', deleted: 1 },
  { tableName: 'photos', deleted: 0 },
  { tableName: 'photos', deleted: 1 },
  { tableName: 'artists', deleted: 1 },
  { tableName: 'venues', deleted: 1 },
];

function toHeldBackRow(tableName: SyncedTableName, id: string, error: ZodError): HeldBackRow {
  return { tableName, id, invalidFields: [...new Set(error.issues.map((issue) => String(issue.path[0])))] };
}

function validateTombstone(
  tableName: SyncedTableName,
  { id, updatedAt }: RowVersion,
): PendingRecord | HeldBackRow {
  const { data, error } = tombstoneSchema.safeParse({ tableName, id, updatedAt });
  return error ? toHeldBackRow(tableName, id, error) : { listName: 'tombstones', record: data };
}

/** The deletion of an invalid row is sent as a tombstone. */
function validateRow(tableName: SyncedTableName, row: Schema[SyncedTableName]): PendingRecord | HeldBackRow {
  const { data, error } = RECORD_SCHEMAS[tableName].safeParse(toUnvalidatedRecord(row));
  if (!error) return { listName: tableName, record: data };
  return row.deleted ? validateTombstone(tableName, row) : toHeldBackRow(tableName, row.id, error);
}

/** Reads the first pending rows in push order from one snapshot, and validates each as the server would. */
export function readPendingRecords(
  database: Database,
  { excludedIds, maxRowCount }: PendingRowFilter,
  scope: PushScope,
): Promise<{ records: PendingRecord[]; heldBackRows: HeldBackRow[] }> {
  return database.transaction().execute(async (transaction) => {
    const results: (PendingRecord | HeldBackRow)[] = [];
    const getFilter = (): PendingRowFilter => ({ excludedIds, maxRowCount: maxRowCount - results.length });

    for (const { tableName, deleted } of PUSH_ORDER) {
      if (results.length === maxRowCount) break;
      if (scope === 'deletions' && !deleted) continue;
      const rows = await listPendingRows(transaction, tableName, deleted, getFilter());
      results.push(...rows.map((row) => validateRow(tableName, row)));
      const tombstones = deleted ? await listPendingTombstones(transaction, tableName, getFilter()) : [];
      results.push(...tombstones.map((tombstone) => validateTombstone(tableName, tombstone)));
    }
    return {
      records: results.filter((result) => 'record' in result),
      heldBackRows: results.filter((result) => 'invalidFields' in result),
    };
  });
}
