import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createFakeClock } from '../../../../dev/mobile/fakes/fakeClock';
import { startDevServer } from '../../../../dev/server/devServer';
import { startTemporaryServer } from '../../../../dev/server/temporaryServer';
import { insertEmailAccount } from '../../src/database/account/accountRepository';
import { hashPassword } from '../../src/services/account/passwords';
import { createSession } from '../../src/services/account/sessions';
import { purgeExpiredData } from '../../src/services/purge';
import { RECORD_TIMESTAMP } from './builders';

export const TEST_PASSWORD = 'correct horse battery';

/** Starts one server for the test file. The returned object is filled before the first test. */
export function setUpTestServer(overrides = {}) {
  const server = { clock: createFakeClock(RECORD_TIMESTAMP), logLines: [], otherInstances: [] };
  const log = { level: 'info', stream: { write: (line) => server.logLines.push(line) } };

  beforeAll(async () => {
    Object.assign(
      server,
      await startTemporaryServer({ overrides: { clock: server.clock, log, ...overrides } }),
    );
  });
  afterAll(async () => {
    for (const instance of server.otherInstances) await instance.close();
    await server.close?.();
  });
  return server;
}

/** Starts a server that shares the database and the file directory of `server`, and closes with it. */
export async function startOtherInstance(server, overrides = {}) {
  const { databaseUrl, fileDirectory, clock, dependencies } = server;
  const instance = await startDevServer({
    databaseUrl,
    fileDirectory,
    overrides: { clock, log: dependencies.log, ...overrides },
  });
  server.otherInstances.push(instance);
  return instance;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates an account with `TEST_PASSWORD`, and returns a session of it. */
export async function createTestSession({ dependencies }) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  return createSession(
    dependencies,
    await insertEmailAccount(dependencies.database, generateEmail(), passwordHash),
  );
}

export function runPurge(server) {
  return purgeExpiredData(server.dependencies, (error) => {
    throw error;
  });
}

/** Returns every row of every table as text. */
export async function dumpDatabase({ dependencies: { database } }, excludedTableNames = []) {
  const lines = [];
  for (const { name } of await database.introspection.getTables()) {
    if (excludedTableNames.includes(name)) continue;
    const { rows } = await sql`SELECT stored::text FROM ${sql.table(name)} AS stored ORDER BY 1`.execute(
      database,
    );
    lines.push(...rows.map((row) => row.stored));
  }
  return lines.join('\n');
}

/** A photo's file is named by its id. */
export async function listStoredFileNames(server, ownerId) {
  const entries = await readdir(server.fileDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.includes(ownerId))
    .map((entry) => entry.name);
}
