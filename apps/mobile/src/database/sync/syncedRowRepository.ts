import { sql } from 'kysely';
import { buildValueList } from '../bulkStatements';
import type { Database, Schema, SyncedTableName, TombstoneRow } from '../schema';

/** Includes deleted rows. */
export async function listRowsById<TableName extends SyncedTableName | 'syncedTexts'>(
  database: Database,
  tableName: TableName,
  ids: readonly string[],
): Promise<Schema[TableName][]> {
  const query = sql<
    Schema[TableName]
  >`SELECT * FROM ${sql.table(tableName)} WHERE id IN ${buildValueList(ids)}`;
  return (await query.execute(database)).rows;
}

export function listTombstonesById(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<TombstoneRow[]> {
  return database
    .selectFrom('tombstones')
    .selectAll()
    .where('tableName', '=', tableName)
    .where('id', 'in', buildValueList(ids))
    .execute();
}

export async function deleteTombstones(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await database
    .deleteFrom('tombstones')
    .where('tableName', '=', tableName)
    .where('id', 'in', buildValueList(ids))
    .execute();
}
