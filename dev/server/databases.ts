import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://concert_history:concert_history@127.0.0.1:5432/concert_history';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_DATABASE_CODE = '3D000';

export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { host, username } = new URL(databaseUrl);
    super(
      [
        `Cannot use PostgreSQL at ${host} as "${username}" (${String(cause)}).`,
        'Start PostgreSQL and create the default role:',
        `  psql -d postgres -c "CREATE ROLE concert_history LOGIN CREATEDB PASSWORD 'concert_history'"`,
        'Or set DATABASE_URL to a server where your role may create databases.',
      ].join('\n'),
    );
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return String(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statements` on a connection of their own. */
export async function executeSql(databaseUrl: string, statements: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statements);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  const statement = `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`;
  try {
    await executeSql(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw new DatabaseUnavailableError(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing = (error as { code?: string }).code === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw new DatabaseUnavailableError(databaseUrl, error);
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database on the server of `getDatabaseUrl()`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `concert_history_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(url);
  return {
    url,
    drop: () => executeSql(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${databaseName}`),
  };
}
