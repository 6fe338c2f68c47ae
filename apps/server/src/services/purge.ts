import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { getPhotoUrlPath } from '@concert-history/protocol/photos';
import { listAccountDeletions, lockAccount } from '../database/account/accountRepository';
import {
  deleteExpiredCredentials,
  expirePhotosOfPurgedEvents,
  listExpiredPhotos,
  listOwnerIdsToPurge,
  replaceWithTombstones,
  type PurgeScope,
} from '../database/purgeRepository';
import { finishAccountDeletion } from './account/accountDeletion';
import { addMilliseconds, DAY_MS } from './durations';
import type { ServiceContext } from './serviceContext';

/** Deletes files before the commit: after an interruption, the remaining rows still name the remaining files. */
function purgeAccount({ database, fileStore }: ServiceContext, scope: PurgeScope): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, scope.ownerId);
    await replaceWithTombstones(transaction, 'artists', scope);
    await replaceWithTombstones(transaction, 'venues', scope);
    await replaceWithTombstones(transaction, 'events', scope);
    await expirePhotosOfPurgedEvents(transaction, scope);
    for (const photo of await listExpiredPhotos(transaction, scope)) {
      // An upload that was interrupted before its commit leaves a file without a `remoteUrl`.
      await fileStore.deletePath(photo.remoteUrl ?? getPhotoUrlPath(photo));
    }
    await replaceWithTombstones(transaction, 'photos', scope);
  });
}

/** Several instances may run it at once. A failure in one account is reported and does not stop the others. */
export async function purgeExpiredData(
  context: ServiceContext,
  reportError: (error: unknown) => void,
): Promise<void> {
  const { database, clock } = context;
  const cutoff = addMilliseconds(clock.getNow(), -RETENTION_DAYS * DAY_MS);

  await deleteExpiredCredentials(database, clock.getNow());
  for (const ownerId of await listOwnerIdsToPurge(database, cutoff)) {
    await purgeAccount(context, { ownerId, cutoff }).catch(reportError);
  }
  for (const deletion of await listAccountDeletions(database)) {
    await finishAccountDeletion(context, deletion).catch(reportError);
  }
}
