import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './databases';
import { startDevServer, type DevServer, type DevServerOptions } from './devServer';

export interface TemporaryServer extends DevServer {
  databaseUrl: string;
  fileDirectory: string;
}

/** Starts a dev server on a new database and file directory. `close` removes both. */
export async function startTemporaryServer(
  options: Pick<DevServerOptions, 'port' | 'overrides'> = {},
): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'concert-history-'));
  const storage = { databaseUrl: database.url, fileDirectory };
  const server = await startDevServer({ ...options, ...storage });

  async function close(): Promise<void> {
    // A browser keeps unused connections open, which a graceful close would wait for.
    server.app.server.closeAllConnections();
    await server.close();
    await database.drop();
    await rm(fileDirectory, { recursive: true });
  }

  return { ...server, ...storage, close };
}
