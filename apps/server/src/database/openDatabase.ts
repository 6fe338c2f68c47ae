import { Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { Pool } from 'pg';
import { INITIAL_SCHEMA } from './migrations/0001InitialSchema';
import type { Database, Schema } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

function createMigration(statements: string): Migration {
  return { up: async (database) => void (await sql.raw(statements).execute(database)) };
}

/** Append-only, and applied in key order. */
const MIGRATIONS = { '0001_initial_schema': createMigration(INITIAL_SCHEMA) };

function ignoreConnectionError(): void {
  // The pool replaces a broken connection, and its query rejects. Without a listener, the process would exit.
}

/** Migrates to the current schema. The migrator holds an advisory lock, so instances may start together. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  const database = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });

  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error === undefined) return database;

  await database.destroy();
  throw new Error('Cannot connect to or migrate the database at DATABASE_URL', { cause: error });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
