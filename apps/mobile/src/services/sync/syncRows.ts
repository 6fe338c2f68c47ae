import type { HeldBackRow } from '../../domain/sync/syncStatus';
import { pullChanges } from './pull/pullChanges';
import { pushChanges } from './push/pushChanges';
import { reconcileRecords } from './reconcileRecords';
import type { SyncContext } from './syncContext';

const MAX_STALE_RETRY_COUNT = 5;

/** Pulls, reconciles and pushes. Returns the rows that were held back. */
export async function syncRows(context: SyncContext): Promise<HeldBackRow[]> {
  for (let retryCount = 0; retryCount <= MAX_STALE_RETRY_COUNT; retryCount++) {
    await pullChanges(context);
    if (await reconcileRecords(context.database)) context.changeBuffer.markDataChanged();
    context.changeBuffer.flush();

    const result = await pushChanges(context);
    context.changeBuffer.flush();
    if (result.status === 'ok') return result.heldBackRows;
  }
  throw new Error(`The push was still stale after retryCount=${MAX_STALE_RETRY_COUNT}`);
}
