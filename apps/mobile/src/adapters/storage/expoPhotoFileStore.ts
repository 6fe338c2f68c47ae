import { File, Paths } from 'expo-file-system';
import type { PhotoFileStore } from '../../ports/photos/photoFileStore';

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

function prepareDestination(filePath: string): File {
  const file = getFile(filePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createExpoPhotoFileStore(): PhotoFileStore {
  return {
    getUri: (filePath) => getFile(filePath).uri,
    openFile(filePath) {
      const file = getFile(filePath);
      return Promise.resolve(file.exists ? file : null);
    },
    writeFile(filePath, bytes) {
      prepareDestination(filePath).write(bytes);
      return Promise.resolve();
    },
    copyFile: (sourceUri, filePath) =>
      new File(sourceUri).copy(prepareDestination(filePath), { overwrite: true }),
    deleteFile(filePath) {
      const file = getFile(filePath);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
  };
}
