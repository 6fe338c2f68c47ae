import {
  listCoverReferences,
  listPhotoReferences,
  type PhotoReferences,
} from '../../database/photos/photoRepository';
import { canReadLibrary, type EventPhoto } from '../../domain/photos/photos';
import type { EventId } from '../../domain/records';
import type { ServiceContext } from '../serviceContext';

type PhotoContext = Pick<ServiceContext, 'database' | 'photoLibrary' | 'photoFileStore'>;

/** Automatic photos come first. They are omitted without library access, because they could not be loaded. */
async function resolvePhotos(
  { photoLibrary, photoFileStore }: PhotoContext,
  { matches, manualPhotos }: PhotoReferences,
): Promise<(EventPhoto & { eventId: EventId })[]> {
  const readableMatches = canReadLibrary(await photoLibrary.permission.getStatus()) ? matches : [];
  return [
    ...readableMatches.map(({ eventId, photoId, localAssetId }) => ({
      eventId,
      id: photoId,
      source: 'auto' as const,
      uri: photoLibrary.getAssetUri(localAssetId),
    })),
    ...manualPhotos.map(({ eventId, id, filePath }) => ({
      eventId,
      id,
      source: 'manual' as const,
      uri: filePath && photoFileStore.getUri(filePath),
    })),
  ];
}

export async function listEventPhotos(context: PhotoContext, eventId: EventId): Promise<EventPhoto[]> {
  return resolvePhotos(context, await listPhotoReferences(context.database, eventId));
}

/** The cover is the automatic photo taken nearest the venue, else the first manual photo. */
export async function listCoverPhotoUris(context: PhotoContext): Promise<Map<EventId, string>> {
  const urisByEventId = new Map<EventId, string>();
  for (const { eventId, uri } of await resolvePhotos(context, await listCoverReferences(context.database))) {
    if (uri !== null && !urisByEventId.has(eventId)) urisByEventId.set(eventId, uri);
  }
  return urisByEventId;
}
