import type { Tombstone } from '@concert-history/protocol/records';
import { upsertRows } from '../../../database/bulkStatements';
import type { Database, Schema, SyncedTableName, TombstoneRow } from '../../../database/schema';
import { addUnreconciledIds } from '../../../database/sync/reconciliationRepository';
import {
  deleteTombstones,
  listRowsById,
  listTombstonesById,
} from '../../../database/sync/syncedRowRepository';
import { indexById } from '../../../domain/collections';
import {
  isLocalVersionKept,
  resolvePulledRow,
  resolvePulledTombstone,
  type RowResolution,
} from '../../../domain/sync/rowResolution';

/** Stores one table's part of a page. Returns the resolution of each id that has a full row afterwards. */
export async function mergePulledRows<TableName extends SyncedTableName>(
  database: Database,
  tableName: TableName,
  pulledRows: Schema[TableName][],
  pageTombstones: Tombstone[],
): Promise<RowResolution<Schema[TableName]>[]> {
  const pulledTombstones = pageTombstones
    .filter((tombstone) => tombstone.tableName === tableName)
    .map((tombstone): TombstoneRow => ({ ...tombstone, syncState: 'synced' }));
  const ids = [...pulledRows, ...pulledTombstones].map((version) => version.id);
  if (ids.length === 0) return [];

  const localRowsById = indexById(await listRowsById(database, tableName, ids));
  const localTombstonesById = indexById(await listTombstonesById(database, tableName, ids));

  const resolutions = pulledRows.map((pulledRow): RowResolution<Schema[TableName]> => {
    const localRow = localRowsById.get(pulledRow.id);
    const resolvedRow = resolvePulledRow(pulledRow, localRow, localTombstonesById.get(pulledRow.id));
    return { localRow, pulledRow, resolvedRow };
  });
  const resolvedTombstones: TombstoneRow[] = [];
  for (const pulledTombstone of pulledTombstones) {
    const localRow = localRowsById.get(pulledTombstone.id);
    const localTombstone = localTombstonesById.get(pulledTombstone.id);
    if (localRow) {
      const resolvedRow = resolvePulledTombstone(pulledTombstone, localRow);
      resolutions.push({ localRow, pulledRow: undefined, resolvedRow });
    } else if (localTombstone && isLocalVersionKept(localTombstone, pulledTombstone)) {
      resolvedTombstones.push(localTombstone);
    } else {
      resolvedTombstones.push(pulledTombstone);
    }
  }

  const resolvedRows = resolutions.map((resolution) => resolution.resolvedRow);
  await upsertRows<SyncedTableName>(database, tableName, resolvedRows);
  await deleteTombstones(database, tableName, [...localTombstonesById.keys()]);
  await upsertRows(database, 'tombstones', resolvedTombstones);
  await addUnreconciledIds(database, tableName, ids);
  return resolutions;
}
