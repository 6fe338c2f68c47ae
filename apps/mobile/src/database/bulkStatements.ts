import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';
import { splitIntoChunks } from '../domain/collections';
import type { Database, Schema } from './schema';

/** Keeps the widest table under SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, replacing those with the same primary key. Call it inside a transaction. It writes the SQL
 * directly, because the query builder is slow for thousands of values.
 */
export async function upsertRows<TableName extends keyof Schema>(
  database: Database,
  tableName: TableName,
  rows: readonly Insertable<Schema[TableName]>[],
): Promise<void> {
  const columns = Object.keys(rows.reduce<object>((merged, row) => Object.assign(merged, row), {}));
  const statementPrefix = `INSERT OR REPLACE INTO ${tableName} (${columns.join()}) VALUES `;
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of chunk as Record<string, unknown>[]) {
      for (const column of columns) parameters.push(row[column]);
    }
    const statement = statementPrefix + chunk.map(() => rowPlaceholders).join();
    await database.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}

/** The right operand of `IN` for any number of `values`, bound as one parameter. */
export function buildValueList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
