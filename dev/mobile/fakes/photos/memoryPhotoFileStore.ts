import type { PhotoFileStore } from '../../../../apps/mobile/src/ports/photos/photoFileStore';

const URI_PREFIX = 'memory:///';

export interface MemoryPhotoFileStore extends PhotoFileStore {
  bytesByPath: Map<string, Uint8Array>;
}

export function createMemoryPhotoFileStore(): MemoryPhotoFileStore {
  const bytesByPath = new Map<string, Uint8Array>();
  return {
    bytesByPath,
    getUri: (filePath) => URI_PREFIX + filePath,
    openFile(filePath) {
      const bytes = bytesByPath.get(filePath);
      return Promise.resolve(bytes ? new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' }) : null);
    },
    writeFile: (filePath, bytes) => Promise.resolve(void bytesByPath.set(filePath, bytes)),
    copyFile(sourceUri, filePath) {
      const bytes = bytesByPath.get(sourceUri.replace(URI_PREFIX, ''));
      if (!bytes) return Promise.reject(new Error(`No file at sourceUri=${sourceUri}`));
      return Promise.resolve(void bytesByPath.set(filePath, bytes));
    },
    deleteFile: (filePath) => Promise.resolve(void bytesByPath.delete(filePath)),
  };
}
