import path from 'node:path';

export const contentsByUri = new Map();
export const createDirectory = jest.fn();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

/** The part of expo-file-system's `File` that the adapters use. */
export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
    this.parentDirectory = { create: (options) => createDirectory(path.posix.dirname(this.uri), options) };
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  write(content, { encoding } = {}) {
    contentsByUri.set(this.uri, [...Buffer.from(content, encoding)]);
  }

  async copy(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`A file exists at uri=${destination.uri}`);
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`No file at uri=${this.uri}`);
  }
}
