import { SYNCED_TABLE_NAMES } from '@concert-history/protocol/records';
import { countChanges, listChangedIds, type Changes } from '@concert-history/protocol/sync';
import { sql } from 'kysely';
import type { Database } from '../schema';

export interface RowCounts {
  liveCount: number;
  /** Includes deleted rows and tombstones. */
  totalCount: number;
}

/** Returns what storing `changes` would add to the account's counts. It reads only the rows that they replace. */
export async function getRowCountDeltas(
  transaction: Database,
  ownerId: string,
  changes: Changes,
): Promise<RowCounts> {
  const replacedRowQueries = SYNCED_TABLE_NAMES.flatMap((tableName) => {
    const ids = listChangedIds(changes, tableName);
    if (ids.length === 0) return [];
    const isReplaced = sql`owner_id = ${ownerId} AND id = ANY(${ids})`;
    return sql`
      SELECT deleted FROM ${sql.table(tableName)} WHERE ${isReplaced}
      UNION ALL SELECT TRUE FROM tombstones WHERE ${isReplaced} AND table_name = ${tableName}`;
  });
  const { rows: replacedRows } = await sql<{ deleted: boolean }>`
    ${sql.join(replacedRowQueries, sql` UNION ALL `)}`.execute(transaction);

  const pushedRows = SYNCED_TABLE_NAMES.flatMap<{ deleted: boolean }>((tableName) => changes[tableName]);
  return {
    liveCount: countLiveRows(pushedRows) - countLiveRows(replacedRows),
    totalCount: countChanges(changes) - replacedRows.length,
  };
}

export function countLiveRows(rows: readonly { deleted: boolean }[]): number {
  return rows.filter((row) => !row.deleted).length;
}

/** Returns the new counts. The account row stores them, so that no push has to count the account's rows. */
export function addToRowCounts(
  transaction: Database,
  ownerId: string,
  deltas: RowCounts,
): Promise<RowCounts> {
  return transaction
    .updateTable('accounts')
    .set((builder) => ({
      live_row_count: builder('live_row_count', '+', deltas.liveCount),
      total_row_count: builder('total_row_count', '+', deltas.totalCount),
    }))
    .where('id', '=', ownerId)
    .returning(['live_row_count as liveCount', 'total_row_count as totalCount'])
    .executeTakeFirstOrThrow();
}
