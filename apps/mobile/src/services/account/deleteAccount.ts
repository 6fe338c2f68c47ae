import { ApiError, getSyncFailure, hasErrorCode } from '../../domain/sync/apiError';
import type { SyncFailure } from '../../domain/sync/syncStatus';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { SignedInContext } from './accountContext';
import { createAuthorizedSender } from './authorizedSender';
import { eraseOwnerData } from './ownerData';
import { clearSession } from './sessionStorage';
import { copyToSignedOutDatabase } from './signedOutDatabase';

export interface DeleteAccountResult {
  status: 'deleted' | SyncFailure;
}

/**
 * Deletes the account on the server, stops `scheduler`, erases the account's data on the device and signs out.
 * With `keepRecords`, it first downloads everything and copies it to the signed-out database. After a failure
 * the account stays signed in and `scheduler` keeps running.
 */
export async function deleteAccount(
  context: SignedInContext,
  scheduler: SyncScheduler,
  { keepRecords }: { keepRecords: boolean },
): Promise<DeleteAccountResult> {
  const sendAuthorized = createAuthorizedSender(context);
  try {
    if (keepRecords) {
      // Obtaining a token distinguishes an expired session from an account that is already deleted.
      await sendAuthorized(() => Promise.resolve());
      const outcome = await scheduler.syncNow();
      if (outcome !== 'synced') return { status: outcome === 'stopped' ? 'failed' : outcome };
      await copyToSignedOutDatabase(context);
    }
    await sendAuthorized((options) => context.accountApi.deleteAccount(options));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!hasErrorCode(error, 'accountDeleted')) return { status: getSyncFailure(error) };
    // Another device deleted the account, or the response to an earlier attempt was lost.
    if (keepRecords) await copyToSignedOutDatabase(context);
  }

  await scheduler.stop();
  await eraseOwnerData(context.photoFileStore, context.database);
  await clearSession(context);
  return { status: 'deleted' };
}
