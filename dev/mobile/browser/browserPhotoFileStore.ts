import type { PhotoFileStore } from '../../../apps/mobile/src/ports/photos/photoFileStore';

/** Stores files with the Cache API, and keeps an object URL for each because `getUri` is synchronous. */
export async function createBrowserPhotoFileStore(namespace: string): Promise<PhotoFileStore> {
  const cache = await caches.open(`${namespace}/documents`);
  const urisByPath = new Map<string, string>();

  async function openFile(filePath: string): Promise<Blob | null> {
    const response = await cache.match(`/${filePath}`);
    return response?.blob() ?? null;
  }

  async function storeBlob(filePath: string, blob: Blob): Promise<void> {
    await cache.put(`/${filePath}`, new Response(blob));
    urisByPath.set(filePath, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const filePath = new URL(request.url).pathname.slice(1);
    const blob = await openFile(filePath);
    if (blob) urisByPath.set(filePath, URL.createObjectURL(blob));
  }

  return {
    openFile,
    getUri: (filePath) => urisByPath.get(filePath) ?? `/${filePath}`,
    writeFile: (filePath, bytes) =>
      storeBlob(filePath, new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' })),
    copyFile: async (sourceUri, filePath) => storeBlob(filePath, await (await fetch(sourceUri)).blob()),
    async deleteFile(filePath) {
      urisByPath.delete(filePath);
      await cache.delete(`/${filePath}`);
    },
  };
}
