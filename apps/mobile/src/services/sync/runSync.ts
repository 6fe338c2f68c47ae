import { setLastSyncAt } from '../../database/sync/cursorRepository';
import { listPhotosToDownload, listPhotosToUpload } from '../../database/sync/photoTransferRepository';
import { splitIntoChunks } from '../../domain/collections';
import { getSyncFailure } from '../../domain/sync/apiError';
import type { RejectedPhoto, SyncStatus } from '../../domain/sync/syncStatus';
import { clearMissingFilePaths, deleteRemovedPhotoFiles, downloadPhoto, uploadPhoto } from './photoTransfers';
import type { SyncContext } from './syncContext';
import { syncRows, type RowSyncResult } from './syncRows';

/** Rows sync again after this many photos, so that an edit does not wait for a long queue of files. */
const PHOTOS_PER_CHUNK = 20;

export type SyncResult = RowSyncResult & Pick<SyncStatus, 'rejectedPhotos'>;

/** One complete sync of rows and photo files. The caller runs one at a time per database. */
export async function runSync(context: SyncContext): Promise<SyncResult> {
  const { database, clock, reportProgress } = context;
  const rejectedPhotos: RejectedPhoto[] = [];
  const transferErrors: unknown[] = [];
  let rowSyncResult = await syncRows(context);

  async function transferPhotos<Photo>(
    phase: 'upload' | 'download',
    photos: Photo[],
    transferPhoto: (photo: Photo) => Promise<void>,
  ): Promise<void> {
    let completedCount = 0;
    for (const chunk of splitIntoChunks(photos, PHOTOS_PER_CHUNK)) {
      for (const photo of chunk) {
        reportProgress({ phase, completedCount: completedCount++, totalCount: photos.length });
        try {
          await transferPhoto(photo);
        } catch (error) {
          // A lost connection or session affects every photo. Any other error must not block the rest.
          if (getSyncFailure(error) !== 'failed') throw error;
          transferErrors.push(error);
        }
      }
      rowSyncResult = await syncRows(context);
    }
  }

  await clearMissingFilePaths(context);
  await transferPhotos('upload', await listPhotosToUpload(database), async (photo) => {
    const isQuotaExceeded = rejectedPhotos.at(-1)?.reason === 'quotaExceeded';
    const reason = isQuotaExceeded ? 'quotaExceeded' : await uploadPhoto(context, photo);
    if (reason) rejectedPhotos.push({ photoId: photo.id, eventId: photo.eventId, reason });
  });
  await transferPhotos('download', await listPhotosToDownload(database), (photo) =>
    downloadPhoto(context, photo),
  );
  await deleteRemovedPhotoFiles(context);
  if (transferErrors.length > 0) throw transferErrors[0];

  await setLastSyncAt(database, clock.getNow().toISOString());
  return { ...rowSyncResult, rejectedPhotos };
}
