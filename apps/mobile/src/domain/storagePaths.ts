import type { OwnerId, PhotoId } from './records';

/** Each account has its own database file and photo directory. `ownerId` is null when signed out. */
function getStorageName(ownerId: OwnerId | null): string {
  return ownerId ?? 'signed-out';
}

export function getDatabaseFileName(ownerId: OwnerId | null): string {
  return `concerts-${getStorageName(ownerId)}.db`;
}

export function getPhotoFilePath(ownerId: OwnerId | null, photoId: PhotoId): string {
  return `photos/${getStorageName(ownerId)}/${photoId}.jpg`;
}
