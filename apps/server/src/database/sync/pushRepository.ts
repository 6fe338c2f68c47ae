import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@concert-history/protocol/records';
import { countChanges, type Changes } from '@concert-history/protocol/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../schema';
import { buildFieldList } from './recordColumns';

interface RevisedRecord {
  id: string;
  revision: number;
}

interface WriteScope {
  transaction: Database;
  ownerId: string;
  now: Date;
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
): Promise<void> {
  if (records.length === 0) return;
  await sql`
    WITH replaced_tombstones AS (
      DELETE FROM tombstones
      WHERE owner_id = ${ownerId} AND id = ANY(${records.map((record) => record.id)}) AND table_name = ${tableName}
    )
    INSERT INTO ${sql.table(tableName)} AS stored
      (owner_id, revision, deleted_at, row_byte_count, ${buildFieldList(tableName, ({ column }) => column)})
    SELECT ${ownerId}, revision, CASE WHEN deleted THEN ${now}::timestamptz END, pg_column_size(pushed),
      ${buildFieldList(tableName, ({ field }) => field)}
    FROM ${buildPushedRecordset(tableName, records)}
    ON CONFLICT (owner_id, id) DO UPDATE SET
      revision = excluded.revision,
      deleted_at = CASE WHEN excluded.deleted THEN coalesce(stored.deleted_at, excluded.deleted_at) END,
      row_byte_count = excluded.row_byte_count,
      ${buildFieldList(tableName, ({ column }) => `${column} = excluded.${column}`)}`.execute(transaction);
}

/** A row that still has its content keeps it for the retention period. */
async function upsertTombstones(
  { transaction, ownerId, now }: WriteScope,
  tableName: SyncedTableName,
  tombstones: RevisedRecord[],
): Promise<void> {
  if (tombstones.length === 0) return;
  await sql`
    WITH pushed AS (SELECT * FROM ${buildPushedRecordset('tombstones', tombstones)}),
    deleted_rows AS (
      UPDATE ${sql.table(tableName)} AS stored
      SET revision = pushed.revision, updated_at = "updatedAt", deleted = TRUE, deleted_at = coalesce(deleted_at, ${now})
      FROM pushed WHERE owner_id = ${ownerId} AND stored.id = pushed.id
      RETURNING stored.id
    )
    INSERT INTO tombstones (owner_id, id, table_name, revision, updated_at)
    SELECT ${ownerId}, id, "tableName", revision, "updatedAt" FROM pushed
    WHERE id NOT IN (SELECT id FROM deleted_rows)
    ON CONFLICT (owner_id, id, table_name)
    DO UPDATE SET revision = excluded.revision, updated_at = excluded.updated_at`.execute(transaction);
}

/** Gives the rows consecutive revisions that end at `lastRevision`. */
export async function storeChanges(scope: WriteScope, changes: Changes, lastRevision: number): Promise<void> {
  let revision = lastRevision - countChanges(changes);
  const assignRevision = (record: { id: string }): RevisedRecord => ({ revision: ++revision, ...record });

  for (const tableName of SYNCED_TABLE_NAMES) {
    const tombstones = changes.tombstones.filter((tombstone) => tombstone.tableName === tableName);
    await upsertRecords(scope, tableName, changes[tableName].map(assignRevision));
    await upsertTombstones(scope, tableName, tombstones.map(assignRevision));
  }
}
