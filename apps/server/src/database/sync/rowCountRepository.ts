import type { Database } from '../schema';

export interface RowCounts {
  liveCount: number;
  /** Includes deleted rows and tombstones. */
  totalCount: number;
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
