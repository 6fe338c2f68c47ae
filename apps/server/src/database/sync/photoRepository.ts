import type { PhotoKey } from '@concert-history/protocol/photos';
import type { Database } from '../schema';

export function findLiveManualPhoto(
  database: Database,
  { ownerId, eventId, photoId }: PhotoKey,
): Promise<{ remoteUrl: string | null; fileByteCount: number } | undefined> {
  return database
    .selectFrom('photos')
    .select(['remote_url as remoteUrl', 'file_byte_count as fileByteCount'])
    .where((builder) =>
      builder.and({ owner_id: ownerId, id: photoId, event_id: eventId, source: 'manual', deleted: false }),
    )
    .executeTakeFirst();
}

export async function sumFileBytes(database: Database, ownerId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('photos')
    .select((builder) => builder.fn.sum<string | null>('file_byte_count').as('byteCount'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(byteCount);
}

export async function setPhotoFile(
  database: Database,
  { ownerId, photoId }: PhotoKey,
  file: { remoteUrl: string; byteCount: number; revision: number },
): Promise<void> {
  await database
    .updateTable('photos')
    .set({ remote_url: file.remoteUrl, file_byte_count: file.byteCount, revision: file.revision })
    .where('owner_id', '=', ownerId)
    .where('id', '=', photoId)
    .execute();
}

/** Detaches the files of the account's removed photos, and returns their URLs. */
export async function detachRemovedPhotoFiles(transaction: Database, ownerId: string): Promise<string[]> {
  const rows = await transaction
    .updateTable('photos')
    .from('photos as previous')
    .set({ remote_url: null, file_byte_count: 0 })
    .whereRef('photos.owner_id', '=', 'previous.owner_id')
    .whereRef('photos.id', '=', 'previous.id')
    .where('photos.owner_id', '=', ownerId)
    .where('photos.deleted', '=', true)
    .where('photos.remote_url', 'is not', null)
    .returning('previous.remote_url')
    .execute();
  return rows.flatMap((row) => row.remote_url ?? []);
}
