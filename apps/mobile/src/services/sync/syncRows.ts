import type { SyncStatus } from '../../domain/sync/syncStatus';
import { pullChanges } from './pull/pullChanges';
import { pushChanges, type PushResult } from './push/pushChanges';
import { reconcileRecords } from './reconcileRecords';
import type { SyncContext } from './syncContext';

const MAX_STALE_RETRY_COUNT = 5;

export type RowSyncResult = Pick<SyncStatus, 'heldBackRows' | 'isRowQuotaExceeded'>;

/** If the account is full, it pushes the deletions alone, which can make room for the other changes. */
async function pushWithinQuota(context: SyncContext): Promise<PushResult> {
  const result = await pushChanges(context, 'all');
  if (result.status !== 'quotaExceeded') return result;

  const deletionResult = await pushChanges(context, 'deletions');
  return deletionResult.status === 'ok' ? pushChanges(context, 'all') : deletionResult;
}

/** Pulls, reconciles and pushes. */
export async function syncRows(context: SyncContext): Promise<RowSyncResult> {
  for (let retryCount = 0; retryCount <= MAX_STALE_RETRY_COUNT; retryCount++) {
    await pullChanges(context);
    if (await reconcileRecords(context.database)) context.changeBuffer.markDataChanged();
    context.changeBuffer.flush();

    const { status, heldBackRows } = await pushWithinQuota(context);
    context.changeBuffer.flush();
    if (status !== 'stale') return { heldBackRows, isRowQuotaExceeded: status === 'quotaExceeded' };
  }
  throw new Error(`The push was still stale after retryCount=${MAX_STALE_RETRY_COUNT}`);
}
