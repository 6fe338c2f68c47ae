import { sql } from 'kysely';

/** Makes every insert into `tableName` fail. Returns a function that removes the fault. */
export async function injectInsertFault(database, tableName) {
  await sql`CREATE TRIGGER insertFault BEFORE INSERT ON ${sql.table(tableName)}
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(database);
  return () => sql`DROP TRIGGER insertFault`.execute(database);
}

/** Adds `pauseDatabase`, which holds the statements of later connections until its result is called. */
export function makeDatabasePausable(context) {
  let resumption = Promise.resolve();
  return {
    ...context,
    async openSqlConnection(fileName) {
      const connection = await context.openSqlConnection(fileName);
      return { ...connection, execute: (...query) => resumption.then(() => connection.execute(...query)) };
    },
    pauseDatabase() {
      let resumeDatabase;
      resumption = new Promise((resolve) => (resumeDatabase = resolve));
      return resumeDatabase;
    },
  };
}
