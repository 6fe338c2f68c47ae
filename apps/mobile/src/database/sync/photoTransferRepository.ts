import { sql } from 'kysely';
import type { PhotoId } from '../../domain/records';
import type { Database, PhotoRow } from '../schema';
import { IS_PENDING } from './pendingRepository';

export type StoredPhotoRow = PhotoRow & { filePath: string };
export type PhotoFileColumns = Pick<PhotoRow, 'filePath' | 'remoteUrl' | 'uploadState'>;

/** The server accepts a file only after its row. Failed uploads come last, so that they delay no other. */
export async function listPhotosToUpload(database: Database): Promise<StoredPhotoRow[]> {
  const { rows } = await sql<StoredPhotoRow>`
    SELECT * FROM photos
    WHERE uploadState IN ('pending', 'failed') AND deleted = 0 AND filePath IS NOT NULL AND NOT ${IS_PENDING}
    ORDER BY uploadState = 'failed', createdAt`.execute(database);
  return rows;
}

export async function listPhotosToDownload(database: Database): Promise<PhotoRow[]> {
  const { rows } = await sql<PhotoRow>`
    SELECT * FROM photos WHERE filePath IS NULL AND remoteUrl IS NOT NULL AND deleted = 0
    ORDER BY createdAt DESC`.execute(database);
  return rows;
}

export async function listDeletedPhotosWithFile(database: Database): Promise<StoredPhotoRow[]> {
  const query = sql<StoredPhotoRow>`SELECT * FROM photos WHERE deleted = 1 AND filePath IS NOT NULL`;
  return (await query.execute(database)).rows;
}

export function listPhotosWithFile(database: Database): Promise<StoredPhotoRow[]> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('filePath', 'is not', null)
    .$narrowType<{ filePath: string }>()
    .execute();
}

/** These columns belong to the device, so the row does not become pending. */
export async function setPhotoFileColumns(
  database: Database,
  photoId: PhotoId,
  columns: Partial<PhotoFileColumns>,
): Promise<void> {
  await database.updateTable('photos').set(columns).where('id', '=', photoId).execute();
}
