import { countChanges, type PushRequest, type PushResponse } from '@concert-history/protocol/sync';
import { createCommit } from '../../database/sync/commitRepository';
import { storeChanges } from '../../database/sync/pushRepository';
import type { ServiceContext } from '../serviceContext';

/** Stores all of `changes` if the device has seen every earlier commit, and nothing otherwise. */
export function pushChanges(
  { database, clock }: ServiceContext,
  ownerId: string,
  { cursor, changes }: PushRequest,
): Promise<PushResponse> {
  return database.transaction().execute(async (transaction) => {
    const nextCursor = await createCommit(transaction, ownerId, countChanges(changes), cursor);
    if (!nextCursor) return { status: 'stale' };

    await storeChanges({ transaction, ownerId, now: clock.getNow() }, changes, nextCursor.revision);
    return { status: 'ok', cursor: nextCursor };
  });
}
