import {
  deleteManualPhotos,
  dismissAutoPhotos,
  insertManualPhoto,
} from '../../database/photos/photoRepository';
import type { EventPhoto } from '../../domain/photos/photos';
import type { EventId, PhotoId } from '../../domain/records';
import { getPhotoFilePath } from '../../domain/storagePaths';
import type { ServiceContext, WriteContext } from '../serviceContext';

type PhotoWriteContext = WriteContext & Pick<ServiceContext, 'ownerId' | 'photoFileStore' | 'photoPicker'>;

async function addManualPhoto(context: PhotoWriteContext, eventId: EventId, uri: string): Promise<void> {
  const { database, clock, ownerId, photoFileStore, photoPicker } = context;
  const id = context.generateId();
  const filePath = getPhotoFilePath(ownerId, id);

  // The file comes first, so that no row ever references a missing one.
  await photoFileStore.copyFile(await photoPicker.compressImage(uri), filePath);
  try {
    await insertManualPhoto(database, { id, eventId, filePath }, clock.getNow().toISOString());
  } catch (error) {
    await photoFileStore.deleteFile(filePath);
    throw error;
  }
}

/** Stores each image on its own, so that one failure does not lose the others. A null URI counts as failed. */
export async function addManualPhotos(
  context: PhotoWriteContext,
  eventId: EventId,
  uris: readonly (string | null)[],
): Promise<{ failedCount: number }> {
  let failedCount = 0;
  for (const uri of uris) {
    if (uri === null) failedCount++;
    else await addManualPhoto(context, eventId, uri).catch(() => failedCount++);
  }
  return { failedCount };
}

/** Dismisses automatic photos and deletes the app's copy of manual ones. */
export async function removePhotos(
  { database, clock, photoFileStore }: PhotoWriteContext,
  eventId: EventId,
  photos: readonly EventPhoto[],
): Promise<void> {
  const now = clock.getNow().toISOString();
  const getIds = (source: EventPhoto['source']): PhotoId[] =>
    photos.filter((photo) => photo.source === source).map((photo) => photo.id);

  const filePaths = await database.transaction().execute(async (transaction) => {
    await dismissAutoPhotos(transaction, eventId, getIds('auto'), now);
    return deleteManualPhotos(transaction, getIds('manual'), now);
  });
  for (const filePath of filePaths) await photoFileStore.deleteFile(filePath);
}
