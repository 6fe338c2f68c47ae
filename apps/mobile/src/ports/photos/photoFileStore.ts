/** Every `filePath` is relative to the documents directory, whose absolute path changes with app updates. */
export interface PhotoFileStore {
  /** The URI that an image view can load. */
  getUri(filePath: string): string;
  /** Returns null if the file does not exist. The result is valid as a `FormData` part. */
  openFile(filePath: string): Promise<Blob | null>;
  /** Creates parent directories and overwrites an existing file. */
  writeFile(filePath: string, bytes: Uint8Array): Promise<void>;
  /** Creates parent directories and overwrites an existing file. */
  copyFile(sourceUri: string, filePath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
