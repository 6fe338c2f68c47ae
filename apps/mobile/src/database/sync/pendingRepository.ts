import { SYNCED_TABLE_NAMES } from '@concert-history/protocol/records';
import type { Changes } from '@concert-history/protocol/sync';
import { sql, type RawBuilder } from 'kysely';
import type { RowVersion } from '../../domain/sync/rowResolution';
import { buildValueList } from '../bulkStatements';
import type { Database, Schema, SqlBoolean, SyncedTableName, TombstoneRow } from '../schema';

/** SQLite uses a partial index only if the query repeats its condition literally. */
export const IS_PENDING = sql<boolean>`syncState IN ('local', 'pending')`;

export const VERSIONED_TABLE_NAMES = [...SYNCED_TABLE_NAMES, 'tombstones'] as const;

type PushedVersion = Pick<RowVersion, 'id' | 'updatedAt'>;

export interface PendingRowFilter {
  excludedIds: readonly string[];
  maxRowCount: number;
}

async function countRows(
  database: Database,
  tableNames: readonly (keyof Schema)[],
  condition: RawBuilder<unknown>,
): Promise<number> {
  const counts = tableNames.map(
    (tableName) => sql`(SELECT count(*) FROM ${sql.table(tableName)} WHERE ${condition})`,
  );
  const query = sql<{ rowCount: number }>`SELECT ${sql.join(counts, sql` + `)} AS rowCount`;
  return (await query.execute(database)).rows[0]?.rowCount ?? 0;
}

export function countPendingRows(database: Database): Promise<number> {
  return countRows(database, VERSIONED_TABLE_NAMES, IS_PENDING);
}

/** Counts as a user would: a new artist or venue is part of the event that it was created with. */
export async function countPendingChanges(database: Database): Promise<number> {
  const editedCount = await countRows(
    database,
    ['artists', 'venues'],
    sql`${IS_PENDING} AND syncState != 'local'`,
  );
  return editedCount + (await countRows(database, ['events', 'photos', 'tombstones'], IS_PENDING));
}

async function selectPendingRows<TableName extends keyof Changes>(
  database: Database,
  tableName: TableName,
  condition: RawBuilder<unknown>,
  { excludedIds, maxRowCount }: PendingRowFilter,
): Promise<Schema[TableName][]> {
  const { rows } = await sql<Schema[TableName]>`
    SELECT * FROM ${sql.table(tableName)}
    WHERE ${IS_PENDING} AND ${condition} AND id NOT IN ${buildValueList(excludedIds)}
    LIMIT ${maxRowCount}`.execute(database);
  return rows;
}

export function listPendingRows<TableName extends SyncedTableName>(
  database: Database,
  tableName: TableName,
  deleted: SqlBoolean,
  filter: PendingRowFilter,
): Promise<Schema[TableName][]> {
  return selectPendingRows(database, tableName, sql`deleted = ${deleted}`, filter);
}

export function listPendingTombstones(
  database: Database,
  tableName: SyncedTableName,
  filter: PendingRowFilter,
): Promise<TombstoneRow[]> {
  return selectPendingRows(database, 'tombstones', sql`tableName = ${tableName}`, filter);
}

async function markVersionsSynced(
  database: Database,
  tableName: keyof Changes,
  versions: readonly PushedVersion[],
  condition: RawBuilder<unknown> = sql`TRUE`,
): Promise<void> {
  if (versions.length === 0) return;
  const ids = buildValueList(versions.map((version) => version.id));
  const versionKeys = buildValueList(versions.map((version) => version.id + version.updatedAt));
  await sql`
    UPDATE ${sql.table(tableName)} SET syncState = iif(id || updatedAt IN ${versionKeys}, 'synced', 'pending')
    WHERE id IN ${ids} AND ${condition}`.execute(database);
}

/** A row that was edited during the push has another `updatedAt`, and stays pending. */
export async function markChangesSynced(database: Database, changes: Changes): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    const tombstones = changes.tombstones.filter((tombstone) => tombstone.tableName === tableName);
    await markVersionsSynced(database, tableName, changes[tableName]);
    await markVersionsSynced(database, 'tombstones', tombstones, sql`tableName = ${tableName}`);
  }
}
