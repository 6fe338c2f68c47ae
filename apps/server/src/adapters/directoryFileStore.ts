import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../ports/fileStore';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    async readFile(filePath) {
      try {
        return await readFile(path.join(rootDirectory, filePath));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async writeFile(filePath, bytes) {
      const targetPath = path.join(rootDirectory, filePath);
      const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(targetPath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
        await rename(temporaryPath, targetPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    deletePath: (relativePath) =>
      rm(path.join(rootDirectory, relativePath), { recursive: true, force: true }),
  };
}
