import { countChanges, type PushRequest, type PushResponse } from '@concert-history/protocol/sync';
import type { Database } from '../../database/schema';
import { createCommit } from '../../database/sync/commitRepository';
import { storeChanges } from '../../database/sync/pushRepository';
import { addToRowCounts, type RowCounts } from '../../database/sync/rowCountRepository';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';

/** Deleted rows and tombstones take storage too, so the total is limited to this multiple of `rowQuota`. */
const TOTAL_QUOTA_FACTOR = 4;

/** Refuses only `deltas` that increase a count, so that an account over its quota can still edit and delete. */
async function reserveRowQuota(
  transaction: Database,
  ownerId: string,
  deltas: RowCounts,
  rowQuota: number,
): Promise<void> {
  if (deltas.liveCount === 0 && deltas.totalCount === 0) return;

  const { liveCount, totalCount } = await addToRowCounts(transaction, ownerId, deltas);
  const totalQuota = rowQuota * TOTAL_QUOTA_FACTOR;
  if (deltas.liveCount > 0 && liveCount > rowQuota) {
    throw new RequestError('quotaExceeded', `The account would exceed ${rowQuota} live rows`);
  }
  if (deltas.totalCount > 0 && totalCount > totalQuota) {
    throw new RequestError(
      'quotaExceeded',
      `The account would exceed ${totalQuota} rows, including deleted rows`,
    );
  }
}

/** Stores all of `changes` if the device has seen every earlier commit, and nothing otherwise. */
export function pushChanges(
  { database, clock, rowQuota }: ServiceContext,
  ownerId: string,
  { cursor, changes }: PushRequest,
): Promise<PushResponse> {
  return database.transaction().execute(async (transaction) => {
    const nextCursor = await createCommit(transaction, ownerId, countChanges(changes), cursor);
    if (!nextCursor) return { status: 'stale' };

    const deltas = await storeChanges(
      { transaction, ownerId, now: clock.getNow() },
      changes,
      nextCursor.revision,
    );
    await reserveRowQuota(transaction, ownerId, deltas, rowQuota);
    return { status: 'ok', cursor: nextCursor };
  });
}
