import { z } from 'zod';
import { idSchema } from './records';

/** The name of the multipart field that holds the image. */
export const PHOTO_FIELD_NAME = 'file';

export const photoKeySchema = z.object({ ownerId: idSchema, eventId: idSchema, photoId: idSchema });
export const uploadResponseSchema = z.object({ remoteUrl: z.string() });

export type PhotoKey = z.infer<typeof photoKeySchema>;
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export function getPhotoUrlPath({ ownerId, eventId, photoId }: PhotoKey): string {
  return `/users/${ownerId}/events/${eventId}/photos/${photoId}`;
}
