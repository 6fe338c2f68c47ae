import { countLiveEventRows } from '../../database/account/ownerDataRepository';
import { openOwnerDatabase } from '../openOwnerDatabase';
import type { OwnerDatabase } from '../serviceContext';
import { reconcileRecords } from '../sync/reconcileRecords';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { SignedInContext } from './accountContext';
import { copyOwnerData, eraseCopiedData, eraseOwnerData } from './ownerData';

async function withSignedOutDatabase<Result>(
  context: SignedInContext,
  operation: (signedOut: OwnerDatabase) => Promise<Result>,
): Promise<Result> {
  const signedOut = await openOwnerDatabase(context, null);
  try {
    return await operation(signedOut);
  } finally {
    await signedOut.database.destroy();
  }
}

export function countSignedOutEvents(context: SignedInContext): Promise<number> {
  return withSignedOutDatabase(context, ({ database }) => countLiveEventRows(database));
}

/** Moves the signed-out records into the account. The next sync merges duplicate artists and venues. */
export async function mergeSignedOutDatabase(
  context: SignedInContext,
  scheduler: SyncScheduler,
): Promise<void> {
  // Identical events are recognized only once the device has them. An unreachable server does not block the merge.
  const outcome = await scheduler.syncNow();
  if (outcome === 'stopped' || outcome === 'accountDeleted') return;

  await withSignedOutDatabase(context, async (signedOut) => {
    await copyOwnerData(context.photoFileStore, signedOut, context);
    await eraseOwnerData(context.photoFileStore, signedOut.database);
  });
}

/** Copies the account's records, and the photos that are on this device, for use without an account. */
export function copyToSignedOutDatabase(context: SignedInContext): Promise<void> {
  return withSignedOutDatabase(context, async (signedOut) => {
    await copyOwnerData(context.photoFileStore, context, signedOut);
    await reconcileRecords(signedOut.database);
  });
}

/** Reverts `copyToSignedOutDatabase`. The signed-out database's own records stay. */
export function eraseSignedOutCopy(context: SignedInContext): Promise<void> {
  return withSignedOutDatabase(context, (signedOut) =>
    eraseCopiedData(context.photoFileStore, context, signedOut),
  );
}
