import { setIsAccountDeleted } from '../../database/account/accountStateRepository';
import { ApiError, getSyncFailure } from '../../domain/sync/apiError';
import type { SyncFailure } from '../../domain/sync/syncStatus';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { SignedInContext } from './accountContext';
import { createAuthorizedSender } from './authorizedSender';
import { eraseOwnerData } from './ownerData';
import { clearSession } from './sessionStorage';
import { copyToSignedOutDatabase, eraseSignedOutCopy } from './signedOutDatabase';

export interface DeletionOptions {
  keepRecords: boolean;
}

export interface DeleteAccountResult {
  status: 'deleted' | Exclude<SyncFailure, 'accountDeleted'>;
}

/**
 * For an account that the server no longer has: stops `scheduler`, moves the records to the signed-out database
 * or erases them, and signs out. It works offline, and can be repeated with either option after an interruption.
 */
export async function finishAccountDeletion(
  context: SignedInContext,
  scheduler: SyncScheduler,
  { keepRecords }: DeletionOptions,
): Promise<void> {
  await scheduler.stop();
  await setIsAccountDeleted(context.database, true);
  await (keepRecords ? copyToSignedOutDatabase(context) : eraseSignedOutCopy(context));
  await eraseOwnerData(context.photoFileStore, context.database);
  await clearSession(context);
}

/**
 * Deletes the account on the server and then on the device. With `keepRecords`, it first downloads everything.
 * After a failure status, nothing has been copied or erased, and `scheduler` keeps running.
 */
export async function deleteAccount(
  context: SignedInContext,
  scheduler: SyncScheduler,
  options: DeletionOptions,
): Promise<DeleteAccountResult> {
  // `accountDeleted` is no failure: another device deleted the account, or an earlier response was lost.
  if (options.keepRecords) {
    const outcome = await scheduler.syncNow();
    if (outcome === 'stopped') return { status: 'failed' };
    if (outcome !== 'synced' && outcome !== 'accountDeleted') return { status: outcome };
  }
  try {
    const sendAuthorized = createAuthorizedSender(context);
    await sendAuthorized((requestOptions) => context.accountApi.deleteAccount(requestOptions));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const failure = getSyncFailure(error);
    if (failure !== 'accountDeleted') return { status: failure };
  }

  await finishAccountDeletion(context, scheduler, options);
  return { status: 'deleted' };
}
