import { INITIAL_CURSOR } from '@concert-history/protocol/sync';
import { Kysely, PostgresDialect } from 'kysely';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Pool } from 'pg';
import { createTemporaryDatabase, executeSql } from '../../../../dev/server/databases';
import { findAccountByEmail } from '../../src/database/account/accountRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { verifyPassword } from '../../src/services/account/passwords';
import { pullChanges } from '../../src/services/sync/pullChanges';
import { TEST_PASSWORD } from '../support/testServer';

let temporaryDatabase;
let database;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = new Kysely({
    dialect: new PostgresDialect({ pool: new Pool({ connectionString: temporaryDatabase.url }) }),
  });
});

afterEach(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

async function migrateDatabase() {
  await (await openDatabase(temporaryDatabase.url)).destroy();
}

async function restoreDump() {
  await executeSql(
    temporaryDatabase.url,
    await readFile(path.join(__dirname, '../fixtures/schemaVersion1.sql'), 'utf8'),
  );
}

async function readAllRows() {
  const rowsByTableName = {};
  for (const { name } of await database.introspection.getTables()) {
    rowsByTableName[name] = await database.selectFrom(name).selectAll().execute();
  }
  return rowsByTableName;
}

test('instances that start together on an empty database apply the first migration once', async () => {
  await Promise.all([migrateDatabase(), migrateDatabase(), migrateDatabase()]);

  const rows = await database
    .selectFrom('kysely_migration')
    .select('name')
    .where('name', 'like', '0001%')
    .execute();
  expect(rows).toHaveLength(1);
});

test('a version 1 dump keeps the rows of every table after migration', async () => {
  await restoreDump();
  const expectedRows = await readAllRows();

  await migrateDatabase();

  expect(Object.values(expectedRows)).not.toContainEqual([]);
  expect(await readAllRows()).toMatchObject(expectedRows);
});

test('an account of a version 1 dump can sign in and pull after migration', async () => {
  await restoreDump();
  await migrateDatabase();

  const { ownerId, passwordHash } = await findAccountByEmail(database, 'fan@example.com');
  const { changes } = await pullChanges({ database }, ownerId, { cursor: INITIAL_CURSOR, maxRowCount: 1000 });

  expect(await verifyPassword(TEST_PASSWORD, passwordHash)).toBe(true);
  expect(changes.events).toMatchObject([{ note: 'Front row', setlist: 'First\nSecond' }]);
});
