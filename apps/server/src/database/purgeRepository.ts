import type { PhotoKey } from '@concert-history/protocol/photos';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@concert-history/protocol/records';
import { sql } from 'kysely';
import type { Database } from './schema';
import { createCommit } from './sync/commitRepository';
import { addToRowCounts, countLiveRows } from './sync/rowCountRepository';

const EXPIRING_TABLE_NAMES = ['sessions', 'email_codes', 'apple_nonces', 'rate_limits'] as const;

const HAS_PURGED_EVENT = sql<boolean>`EXISTS (
  SELECT FROM tombstones
  WHERE tombstones.owner_id = photos.owner_id AND tombstones.id = photos.event_id AND table_name = 'events'
)`;

/** Selects the rows of one account whose deletion arrived at or before `cutoff`. */
export interface PurgeScope {
  ownerId: string;
  cutoff: Date;
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  for (const tableName of EXPIRING_TABLE_NAMES) {
    await database.deleteFrom(tableName).where('expires_at', '<=', now).execute();
  }
}

export async function listOwnerIdsToPurge(database: Database, cutoff: Date): Promise<string[]> {
  const queries = SYNCED_TABLE_NAMES.map(
    (tableName) => sql`SELECT owner_id FROM ${sql.table(tableName)} WHERE deleted_at <= ${cutoff}`,
  );
  const { rows } = await sql<{ owner_id: string }>`
    ${sql.join(queries, sql` UNION `)} UNION SELECT owner_id FROM photos WHERE ${HAS_PURGED_EVENT}
  `.execute(database);
  return rows.map((row) => row.owner_id);
}

/** The tombstones keep the revisions of their rows, so devices that know the deletion pull nothing. */
export async function replaceWithTombstones(
  transaction: Database,
  tableName: SyncedTableName,
  { ownerId, cutoff }: PurgeScope,
): Promise<void> {
  await sql`
    WITH purged AS (
      DELETE FROM ${sql.table(tableName)} WHERE owner_id = ${ownerId} AND deleted_at <= ${cutoff}
      RETURNING owner_id, id, revision, updated_at
    )
    INSERT INTO tombstones (owner_id, id, revision, updated_at, table_name) SELECT *, ${tableName} FROM purged
  `.execute(transaction);
}

/** Marks the photos of purged events as deleted at `cutoff`, with new revisions so that devices learn of it. */
export async function expirePhotosOfPurgedEvents(
  transaction: Database,
  { ownerId, cutoff }: PurgeScope,
): Promise<void> {
  const photos = await transaction
    .selectFrom('photos')
    .select(['id', 'deleted'])
    .where('owner_id', '=', ownerId)
    .where(HAS_PURGED_EVENT)
    .execute();
  const cursor = photos.length > 0 && (await createCommit(transaction, ownerId, photos.length));
  if (!cursor) return;

  await addToRowCounts(transaction, ownerId, { liveCount: -countLiveRows(photos), totalCount: 0 });
  await sql`
    UPDATE photos SET deleted = TRUE, deleted_at = ${cutoff}, revision = ${cursor.revision - photos.length} + ordinal
    FROM unnest(${photos.map((photo) => photo.id)}::uuid[]) WITH ORDINALITY AS expired (id, ordinal)
    WHERE owner_id = ${ownerId} AND photos.id = expired.id`.execute(transaction);
}

export function listExpiredPhotos(
  transaction: Database,
  { ownerId, cutoff }: PurgeScope,
): Promise<(PhotoKey & { remoteUrl: string | null })[]> {
  return transaction
    .selectFrom('photos')
    .select(['owner_id as ownerId', 'event_id as eventId', 'id as photoId', 'remote_url as remoteUrl'])
    .where('owner_id', '=', ownerId)
    .where('deleted_at', '<=', cutoff)
    .execute();
}
