import { sql } from 'kysely';
import type { InsertObject, RawBuilder } from 'kysely';
import { splitIntoChunks } from '../domain/collections';
import type { Database, Schema } from './schema';

/** Keeps the widest table under SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, replacing those with the same primary key. Call it inside a transaction. */
export async function upsertRows<TableName extends keyof Schema>(
  database: Database,
  tableName: TableName,
  rows: readonly InsertObject<Schema, TableName>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await database.insertInto(tableName).orReplace().values(chunk).execute();
  }
}

/** The right operand of `IN` for any number of `values`, bound as one parameter. */
export function buildValueList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
