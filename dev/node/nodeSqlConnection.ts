import SqliteDatabase from 'better-sqlite3';
import type { SqlConnection } from '../../apps/mobile/src/ports/sqlConnection';

/** Real SQLite for tests, benchmarks and scripts. */
export function openNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new SqliteDatabase(filePath);
  return {
    execute(source, parameters) {
      try {
        const statement = database.prepare(source);
        return Promise.resolve(
          statement.reader
            ? { rows: statement.all(parameters), changeCount: 0 }
            : { rows: [], changeCount: statement.run(parameters).changes },
        );
      } catch (error) {
        // The addon caches SqliteError from the first Jest realm, so it fails `instanceof Error` in later ones.
        return Promise.reject(new Error(String(error), { cause: error }));
      }
    },
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}
