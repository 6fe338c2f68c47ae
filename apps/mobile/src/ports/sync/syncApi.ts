import type { PhotoKey, UploadResponse } from '@concert-history/protocol/photos';
import type { PullRequest, PullEnvelope, PushRequest, PushResponse } from '@concert-history/protocol/sync';
import type { RequestOptions } from '../account/accountApi';

/** Every method rejects with an `ApiError` if the server refuses the request or cannot be reached. */
export interface SyncApi {
  pullChanges(request: PullRequest, options: RequestOptions): Promise<PullEnvelope>;
  pushChanges(request: PushRequest, options: RequestOptions): Promise<PushResponse>;
  uploadPhoto(photoKey: PhotoKey, file: Blob, options: RequestOptions): Promise<UploadResponse>;
  downloadPhoto(photoKey: PhotoKey, options: RequestOptions): Promise<Uint8Array>;
}
