/** Every path is relative to the root of the store. */
export interface FileStore {
  /** Returns null if the file does not exist. */
  readFile(filePath: string): Promise<Buffer | null>;
  /** Atomic and durable. Creates parent directories and overwrites an existing file. */
  writeFile(filePath: string, bytes: Buffer): Promise<void>;
  /** Deletes a file or a directory tree. Does nothing if it does not exist. */
  deletePath(relativePath: string): Promise<void>;
}
