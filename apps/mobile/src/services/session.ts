import type { Account } from '@concert-history/protocol/account';
import type { LocalChanges } from '../domain/sync/syncStatus';
import type { Dependencies } from '../ports/dependencies';
import type { SignedInContext } from './account/accountContext';
import { restoreAccount } from './account/sessionStorage';
import { openOwnerDatabase } from './openOwnerDatabase';
import { purgeExpiredRows } from './records/purgeExpiredRows';
import type { ServiceContext } from './serviceContext';
import { createSyncScheduler, type SyncScheduler } from './sync/syncScheduler';

export interface AccountSession {
  account: Account;
  context: SignedInContext;
  syncScheduler: SyncScheduler;
}

/** Everything that belongs to the current account, or to signed-out use. */
export interface Session {
  context: ServiceContext;
  /** Null while signed out, so that nothing can contact the server. */
  accountSession: AccountSession | null;
}

/** Opens the database of the stored account. It uses neither the network nor the gazetteer. */
export async function openSession(
  dependencies: Dependencies,
  onSyncChanges: (changes: LocalChanges) => void,
): Promise<Session> {
  const account = await restoreAccount(dependencies);
  const context = { ...dependencies, ...(await openOwnerDatabase(dependencies, account?.ownerId ?? null)) };
  // A failed purge must not block access to the data. The next launch repeats it.
  await purgeExpiredRows(context).catch(() => undefined);
  if (!account) return { context, accountSession: null };

  const signedInContext = { ...context, ownerId: account.ownerId };
  const syncScheduler = createSyncScheduler(signedInContext, onSyncChanges);
  return { context, accountSession: { account, context: signedInContext, syncScheduler } };
}

export async function closeSession({ context: { database }, accountSession }: Session): Promise<void> {
  await accountSession?.syncScheduler.stop();
  // Acquiring the connection waits for the statements and transactions that are queued.
  await database.connection().execute(() => Promise.resolve());
  await database.destroy();
}
