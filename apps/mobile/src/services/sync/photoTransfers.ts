import { MAX_PHOTO_BYTES } from '@concert-history/protocol/limits';
import { getMetadataValue, setMetadataValue } from '../../database/metadataRepository';
import type { PhotoRow } from '../../database/schema';
import {
  listDeletedPhotosWithFile,
  listPhotosWithFile,
  setPhotoFileColumns,
  type StoredPhotoRow,
} from '../../database/sync/photoTransferRepository';
import { getPhotoFilePath } from '../../domain/storagePaths';
import { ApiError, hasErrorCode } from '../../domain/sync/apiError';
import type { RejectedPhoto } from '../../domain/sync/syncStatus';
import type { SyncContext } from './syncContext';

const VERIFIED_INSTALLATION_KEY = 'photoFilesInstallationId';

/** A restore from a backup can bring rows without their files. Checks once per installation. */
export async function clearMissingFilePaths({ database, photoFileStore }: SyncContext): Promise<void> {
  const installationId = (await getMetadataValue(database, 'installationId')) ?? '';
  if ((await getMetadataValue(database, VERIFIED_INSTALLATION_KEY)) === installationId) return;

  for (const { id, filePath } of await listPhotosWithFile(database)) {
    if (!(await photoFileStore.openFile(filePath)))
      await setPhotoFileColumns(database, id, { filePath: null });
  }
  await setMetadataValue(database, VERIFIED_INSTALLATION_KEY, installationId);
}

/** Returns the reason if the server refuses the file. The next pull moves the row to `uploaded`. */
export async function uploadPhoto(
  { ownerId, database, photoFileStore, syncApi, sendAuthorized }: SyncContext,
  { id: photoId, eventId, filePath }: StoredPhotoRow,
): Promise<RejectedPhoto['reason'] | null> {
  const file = await photoFileStore.openFile(filePath);
  if (!file) {
    await setPhotoFileColumns(database, photoId, { filePath: null, uploadState: 'none' });
    return null;
  }

  try {
    if (file.size > MAX_PHOTO_BYTES) {
      throw new ApiError('payloadTooLarge', `File size=${file.size} exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    const { remoteUrl } = await sendAuthorized((options) =>
      syncApi.uploadPhoto({ ownerId, eventId, photoId }, file, options),
    );
    await setPhotoFileColumns(database, photoId, { remoteUrl });
    return null;
  } catch (error) {
    await setPhotoFileColumns(database, photoId, { uploadState: 'failed' });
    if (hasErrorCode(error, 'quotaExceeded', 'payloadTooLarge', 'invalidImage')) return error.code;
    throw error;
  }
}

/** A file that the server no longer has is skipped, and requested again by the next sync. */
export async function downloadPhoto(
  { ownerId, database, photoFileStore, syncApi, sendAuthorized, changeBuffer }: SyncContext,
  { id: photoId, eventId }: PhotoRow,
): Promise<void> {
  try {
    const bytes = await sendAuthorized((options) =>
      syncApi.downloadPhoto({ ownerId, eventId, photoId }, options),
    );
    const filePath = getPhotoFilePath(ownerId, photoId);
    await photoFileStore.writeFile(filePath, bytes);
    await setPhotoFileColumns(database, photoId, { filePath });
    changeBuffer.markDataChanged();
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}

/** Covers photos that another device removed, and those removed here during their download. */
export async function deleteRemovedPhotoFiles({ database, photoFileStore }: SyncContext): Promise<void> {
  for (const { id, filePath } of await listDeletedPhotosWithFile(database)) {
    await photoFileStore.deleteFile(filePath);
    await setPhotoFileColumns(database, id, { filePath: null });
  }
}
