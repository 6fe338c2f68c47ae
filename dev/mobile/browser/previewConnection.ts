import { openExpoSqlConnection } from '../../../apps/mobile/src/adapters/storage/expoSqlConnection';
import type { SqlConnection } from '../../../apps/mobile/src/ports/sqlConnection';

/** `fault` makes opening fail (`unopenable`), or reading the events fail (`unreadable`) or never end (`slow`). */
export async function openPreviewConnection(
  namespace: string,
  fileName: string,
  fault?: string,
): Promise<SqlConnection> {
  if (fault === 'unopenable') throw new Error('Preview parameter database=unopenable');
  // The browser build of SQLite limits paths to 64 characters, so the namespace replaces the prefix.
  const connection = await openExpoSqlConnection(fileName.replace('concerts', namespace));
  return {
    close: () => connection.close(),
    execute(statement, parameters) {
      if (!fault || !statement.includes('eventsJson')) return connection.execute(statement, parameters);
      return new Promise(
        (_, reject) => fault === 'unreadable' && reject(new Error('Preview parameter database=unreadable')),
      );
    },
  };
}
