import { Kysely } from 'kysely';
import type { SqlConnection } from '../ports/sqlConnection';
import { applyMigrations, MIGRATIONS } from './migrations';
import type { Database, Schema } from './schema';
import { createSqliteDialect } from './sqliteDialect';

/** Migrates to the current schema. On failure, closes `sqlConnection` and leaves the file unchanged. */
export async function openDatabase(sqlConnection: SqlConnection): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createSqliteDialect(sqlConnection) });
  try {
    await applyMigrations(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
