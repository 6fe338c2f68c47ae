import type { PhotoId } from '../records';

export const MAX_PHOTO_EDGE_PX = 2048;

export type PhotoAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface EventPhoto {
  id: PhotoId;
  source: 'auto' | 'manual';
  /** Null for a manual photo whose file has not reached this device. */
  uri: string | null;
}

export function canReadLibrary(access: PhotoAccess | undefined): boolean {
  return access === 'granted' || access === 'limited';
}
