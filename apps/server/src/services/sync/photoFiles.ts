import { getPhotoUrlPath, type PhotoKey, type UploadResponse } from '@concert-history/protocol/photos';
import { lockAccount } from '../../database/account/accountRepository';
import { createCommit } from '../../database/sync/commitRepository';
import {
  detachRemovedPhotoFiles,
  findLiveManualPhoto,
  setPhotoFile,
  sumFileBytes,
} from '../../database/sync/photoRepository';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { reencodeImage } from './reencodeImage';

// A photo's `remoteUrl` is also its path in the file store.

export function createPhotoNotFoundError({ photoId }: PhotoKey): RequestError {
  return new RequestError('notFound', `No photo for photoId=${photoId}`);
}

/** Removing a photo is final, so its file need not occupy the quota until the purge. */
function deleteRemovedPhotoFiles({ database, fileStore }: ServiceContext, ownerId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, ownerId);
    for (const remoteUrl of await detachRemovedPhotoFiles(transaction, ownerId)) {
      await fileStore.deletePath(remoteUrl);
    }
  });
}

/** Requires the photo's row, and gives it a new revision. A repeated upload replaces the file. */
export async function storePhotoFile(
  context: ServiceContext,
  photoKey: PhotoKey,
  input: Buffer,
): Promise<UploadResponse> {
  const { database, fileStore, photoQuotaBytes } = context;
  const image = await reencodeImage(input);
  await deleteRemovedPhotoFiles(context, photoKey.ownerId);

  // The commit's lock orders this write with other uploads, the purge and the account's deletion.
  return database.transaction().execute(async (transaction) => {
    const cursor = await createCommit(transaction, photoKey.ownerId, 1);
    const photo = await findLiveManualPhoto(transaction, photoKey);
    if (!cursor || !photo) throw createPhotoNotFoundError(photoKey);

    const otherFileBytes = (await sumFileBytes(transaction, photoKey.ownerId)) - photo.fileByteCount;
    if (otherFileBytes + image.length > photoQuotaBytes) {
      throw new RequestError('quotaExceeded', `The account's photos would exceed ${photoQuotaBytes} bytes`);
    }

    const remoteUrl = photo.remoteUrl ?? getPhotoUrlPath(photoKey);
    await setPhotoFile(transaction, photoKey, {
      remoteUrl,
      byteCount: image.length,
      revision: cursor.revision,
    });
    await fileStore.writeFile(remoteUrl, image);
    return { remoteUrl };
  });
}

export async function readPhotoFile(
  { database, fileStore }: ServiceContext,
  photoKey: PhotoKey,
): Promise<Buffer> {
  const photo = await findLiveManualPhoto(database, photoKey);
  const image = photo?.remoteUrl ? await fileStore.readFile(photo.remoteUrl) : null;
  if (!image) throw createPhotoNotFoundError(photoKey);
  return image;
}
