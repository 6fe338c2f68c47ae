import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './databases';
import { startDevServer, type DevServer, type DevServerOptions } from './devServer';

export interface TemporaryStorage {
  databaseUrl: string;
  fileDirectory: string;
  removeStorage: () => Promise<void>;
}

export type TemporaryServer = DevServer & TemporaryStorage;

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const database = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'concert-history-'));

  async function removeStorage(): Promise<void> {
    await database.drop();
    await rm(fileDirectory, { recursive: true });
  }

  return { databaseUrl: database.url, fileDirectory, removeStorage };
}

/** Starts a dev server on a new database and file directory. `close` removes both. */
export async function startTemporaryServer(
  options: Pick<DevServerOptions, 'port' | 'overrides'> = {},
): Promise<TemporaryServer> {
  const storage = await createTemporaryStorage();
  const server = await startDevServer({ ...options, ...storage });

  async function close(): Promise<void> {
    // A browser keeps unused connections open, which a graceful close would wait for.
    server.app.server.closeAllConnections();
    await server.close();
    await storage.removeStorage();
  }

  return { ...server, ...storage, close };
}
