import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@concert-history/protocol/records';
import { countChanges, type Changes } from '@concert-history/protocol/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../schema';
import { buildFieldList } from './recordColumns';
import { countLiveRows, type RowCounts } from './rowCountRepository';

interface RevisedRecord {
  id: string;
  revision: number;
}

interface WriteScope {
  transaction: Database;
  ownerId: string;
  now: Date;
}

/** The version of a row that a write replaced. A tombstone counts as deleted. */
interface ReplacedRow {
  deleted: boolean;
}

/** In the `RETURNING` list of an upsert, `xmax` is 0 only for an inserted row. */
const IS_UPDATED = sql`xmax <> 0`;

/** A subquery reads the snapshot from before its statement, and therefore the replaced version of `written.id`. */
function selectReplacedDeleted(tableName: SyncedTableName, ownerId: string): RawBuilder<boolean> {
  return sql`(SELECT deleted FROM ${sql.table(tableName)} WHERE owner_id = ${ownerId} AND id = written.id)`;
}

/** `pushed` has the wire fields of `tableName`, and `revision`. */
function buildPushedRecordset(tableName: keyof Changes, records: RevisedRecord[]): RawBuilder<unknown> {
  const fieldDefinitions = buildFieldList(tableName, ({ field, type }) => `${field} ${type}`);
  return sql`json_to_recordset(${JSON.stringify(records)}) AS pushed (revision integer, ${fieldDefinitions})`;
}

async function upsertRecords(
  { transaction, ownerId, now }: WriteScope,
  tableName: SyncedTableName,
  records: RevisedRecord[],
): Promise<ReplacedRow[]> {
  if (records.length === 0) return [];
  const { rows } = await sql<ReplacedRow>`
    WITH replaced_tombstones AS (
      DELETE FROM tombstones
      WHERE owner_id = ${ownerId} AND id = ANY(${records.map((record) => record.id)}) AND table_name = ${tableName}
      RETURNING id
    ),
    written AS (
      INSERT INTO ${sql.table(tableName)} AS stored
        (owner_id, revision, deleted_at, row_byte_count, ${buildFieldList(tableName, ({ column }) => column)})
      SELECT ${ownerId}, revision, CASE WHEN deleted THEN ${now}::timestamptz END, pg_column_size(pushed),
        ${buildFieldList(tableName, ({ field }) => field)}
      FROM ${buildPushedRecordset(tableName, records)}
      ON CONFLICT (owner_id, id) DO UPDATE SET
        revision = excluded.revision,
        deleted_at = CASE WHEN excluded.deleted THEN coalesce(stored.deleted_at, excluded.deleted_at) END,
        row_byte_count = excluded.row_byte_count,
        ${buildFieldList(tableName, ({ column }) => `${column} = excluded.${column}`)}
      RETURNING id, ${IS_UPDATED} AS is_updated
    )
    SELECT ${selectReplacedDeleted(tableName, ownerId)} FROM written WHERE is_updated
    UNION ALL SELECT TRUE FROM replaced_tombstones`.execute(transaction);
  return rows;
}

/** A row that still has its content keeps it for the retention period. */
async function upsertTombstones(
  { transaction, ownerId, now }: WriteScope,
  tableName: SyncedTableName,
  tombstones: RevisedRecord[],
): Promise<ReplacedRow[]> {
  if (tombstones.length === 0) return [];
  const { rows } = await sql<ReplacedRow>`
    WITH pushed AS (SELECT * FROM ${buildPushedRecordset('tombstones', tombstones)}),
    deleted_rows AS (
      UPDATE ${sql.table(tableName)} AS stored
      SET revision = pushed.revision, updated_at = "updatedAt", deleted = TRUE, deleted_at = coalesce(deleted_at, ${now})
      FROM pushed WHERE owner_id = ${ownerId} AND stored.id = pushed.id
      RETURNING stored.id
    ),
    written_tombstones AS (
      INSERT INTO tombstones (owner_id, id, table_name, revision, updated_at)
      SELECT ${ownerId}, id, "tableName", revision, "updatedAt" FROM pushed
      WHERE id NOT IN (SELECT id FROM deleted_rows)
      ON CONFLICT (owner_id, id, table_name)
      DO UPDATE SET revision = excluded.revision, updated_at = excluded.updated_at
      RETURNING ${IS_UPDATED} AS is_updated
    )
    SELECT ${selectReplacedDeleted(tableName, ownerId)} FROM deleted_rows AS written
    UNION ALL SELECT TRUE FROM written_tombstones WHERE is_updated`.execute(transaction);
  return rows;
}

/** Gives the rows consecutive revisions that end at `lastRevision`. Returns the change of the account's counts. */
export async function storeChanges(
  scope: WriteScope,
  changes: Changes,
  lastRevision: number,
): Promise<RowCounts> {
  let revision = lastRevision - countChanges(changes);
  const assignRevision = (record: { id: string }): RevisedRecord => ({ revision: ++revision, ...record });
  const deltas = { liveCount: 0, totalCount: countChanges(changes) };

  for (const tableName of SYNCED_TABLE_NAMES) {
    const tombstones = changes.tombstones.filter((tombstone) => tombstone.tableName === tableName);
    const replacedRows = [
      ...(await upsertRecords(scope, tableName, changes[tableName].map(assignRevision))),
      ...(await upsertTombstones(scope, tableName, tombstones.map(assignRevision))),
    ];
    deltas.liveCount += countLiveRows(changes[tableName]) - countLiveRows(replacedRows);
    deltas.totalCount -= replacedRows.length;
  }
  return deltas;
}
