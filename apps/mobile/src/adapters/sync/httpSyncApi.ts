import { getPhotoUrlPath, PHOTO_FIELD_NAME, uploadResponseSchema } from '@concert-history/protocol/photos';
import { pullEnvelopeSchema, pushResponseSchema } from '@concert-history/protocol/sync';
import type { SyncApi } from '../../ports/sync/syncApi';
import { createHttpClient } from './httpClient';

const ROWS_TIMEOUT_MS = 60_000;
const PHOTO_TIMEOUT_MS = 120_000;

export function createHttpSyncApi(baseUrl: string): SyncApi {
  const client = createHttpClient(baseUrl);
  return {
    pullChanges: (json, options) =>
      client.requestJson(
        { ...options, method: 'POST', path: '/sync/pull', json, timeoutMs: ROWS_TIMEOUT_MS },
        pullEnvelopeSchema,
      ),
    pushChanges: (json, options) =>
      client.requestJson(
        { ...options, method: 'POST', path: '/sync/push', json, timeoutMs: ROWS_TIMEOUT_MS },
        pushResponseSchema,
      ),
    uploadPhoto(photoKey, file, options) {
      const formData = new FormData();
      formData.append(PHOTO_FIELD_NAME, file);
      return client.requestJson(
        { ...options, method: 'PUT', path: getPhotoUrlPath(photoKey), formData, timeoutMs: PHOTO_TIMEOUT_MS },
        uploadResponseSchema,
      );
    },
    downloadPhoto: (photoKey, options) =>
      client.requestBytes({
        ...options,
        method: 'GET',
        path: getPhotoUrlPath(photoKey),
        timeoutMs: PHOTO_TIMEOUT_MS,
      }),
  };
}
