import { sql, type RawBuilder } from 'kysely';
import { buildValueList } from '../bulkStatements';
import type { Database, EventRow, Schema, SyncedTableName } from '../schema';
import { IS_PENDING } from './pendingRepository';

type ReferencedTableName = 'artists' | 'venues';

export const REFERENCED_ID_QUERIES = {
  artists: sql`SELECT value FROM events, json_each(events.artistIds)`,
  venues: sql`SELECT venueId FROM events`,
};

export async function addUnreconciledIds(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<void> {
  await database
    .insertInto('unreconciledIds')
    .values({ tableName, ids: JSON.stringify(ids) })
    .execute();
}

export async function clearUnreconciledIds(database: Database): Promise<void> {
  await database.deleteFrom('unreconciledIds').execute();
}

/** A dismissal has a deterministic id, so it can be written again after its purge. A batch must not have both. */
export async function deleteSupersededTombstones(database: Database): Promise<void> {
  await sql`
    DELETE FROM tombstones
    WHERE ${IS_PENDING} AND tableName = 'photos' AND EXISTS (SELECT 1 FROM photos WHERE id = tombstones.id)
  `.execute(database);
}

/** A duplicate or a deleted reference always involves a row that is pending or has just arrived. */
function selectChangedIds(tableName: SyncedTableName): RawBuilder<string> {
  return sql`(
    SELECT id FROM ${sql.table(tableName)} WHERE ${IS_PENDING}
    UNION ALL
    SELECT value FROM unreconciledIds, json_each(ids) WHERE tableName = ${tableName}
  )`;
}

async function hasDeletedRow(
  database: Database,
  tableName: ReferencedTableName,
  condition: RawBuilder<unknown> = sql`TRUE`,
): Promise<boolean> {
  const query = sql`SELECT 1 FROM ${sql.table(tableName)} WHERE deleted = 1 AND ${condition} LIMIT 1`;
  return (await query.execute(database)).rows.length > 0;
}

/** Undeletes the rows that a live event references, keeping `updatedAt`. Returns their count. */
export async function restoreReferencedRows(
  database: Database,
  tableName: ReferencedTableName,
): Promise<number> {
  if (!(await hasDeletedRow(database, tableName))) return 0;

  const hasNewDeletion = await hasDeletedRow(database, tableName, sql`id IN ${selectChangedIds(tableName)}`);
  const isCandidateEvent = hasNewDeletion ? sql`TRUE` : sql`events.id IN ${selectChangedIds('events')}`;
  const { numAffectedRows } = await sql`
    UPDATE ${sql.table(tableName)} SET deleted = 0, syncState = iif(syncState = 'local', 'local', 'pending')
    WHERE deleted = 1
      AND id IN (${REFERENCED_ID_QUERIES[tableName]} WHERE events.deleted = 0 AND ${isCandidateEvent})
  `.execute(database);
  return Number(numAffectedRows);
}

/** Lists the live rows whose `nameKey` belongs to a changed row and occurs more than once. */
export async function listDuplicateCandidates<TableName extends ReferencedTableName>(
  database: Database,
  tableName: TableName,
): Promise<Schema[TableName][]> {
  const table = sql.table(tableName);
  const { rows } = await sql<Schema[TableName]>`
    SELECT * FROM ${table} WHERE deleted = 0 AND nameKey IN (
      SELECT nameKey FROM ${table}
      WHERE deleted = 0 AND nameKey IN (SELECT nameKey FROM ${table} WHERE id IN ${selectChangedIds(tableName)})
      GROUP BY nameKey HAVING count(*) > 1
    )`.execute(database);
  return rows;
}

/** `ids` may hold both artist and venue ids. */
export function listLiveEventsReferencing(database: Database, ids: readonly string[]): Promise<EventRow[]> {
  const idList = buildValueList(ids);
  return database
    .selectFrom('events')
    .selectAll()
    .where('deleted', '=', 0)
    .where(
      sql<boolean>`(venueId IN ${idList} OR EXISTS (SELECT 1 FROM json_each(artistIds) WHERE value IN ${idList}))`,
    )
    .execute();
}
