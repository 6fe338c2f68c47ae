import { sql } from 'kysely';

/** Makes every insert into `tableName` fail. Returns a function that removes the fault. */
export async function injectInsertFault(database, tableName) {
  await sql`CREATE TRIGGER insertFault BEFORE INSERT ON ${sql.table(tableName)}
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(database);
  return () => sql`DROP TRIGGER insertFault`.execute(database);
}
