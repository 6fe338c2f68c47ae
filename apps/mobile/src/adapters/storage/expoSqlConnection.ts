import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../ports/sqlConnection';

export function wrapExpoDatabase(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeAsync(parameters);
        return { rows: await result.getAllAsync(), changeCount: result.changes };
      } finally {
        // sqlite3_finalize repeats the error of the last step; that rejection would replace the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function openExpoSqlConnection(fileName: string): Promise<SqlConnection> {
  return wrapExpoDatabase(await openDatabaseAsync(fileName));
}
