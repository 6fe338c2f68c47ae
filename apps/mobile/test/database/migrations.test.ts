import { sql } from 'kysely';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openNodeSqlConnection } from '../../../../dev/node/nodeSqlConnection';
import { applyMigrations, MIGRATIONS } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { loadCatalog } from '../../src/database/records/catalogRepository';

let directory;
let fixtureConnection;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'concert-history-'));
  const filePath = path.join(directory, 'concerts.db');
  await copyFile(path.join(__dirname, 'fixtures/schemaVersion1.db'), filePath);
  fixtureConnection = openNodeSqlConnection(filePath);
});

afterEach(async () => {
  await fixtureConnection.close();
  await rm(directory, { recursive: true });
});

async function readAllRows(connection) {
  const { rows: tables } = await connection.execute(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  const rowsByTableName = {};
  for (const { name } of tables)
    rowsByTableName[name] = (await connection.execute(`SELECT * FROM ${name}`, [])).rows;
  return rowsByTableName;
}

async function readSchema(database) {
  const { rows: indexes } =
    await sql`SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name`.execute(database);
  return { indexes, tables: await database.introspection.getTables() };
}

test('a version 1 file keeps the rows of every table after migration', async () => {
  const expectedRows = await readAllRows(fixtureConnection);

  await openDatabase(fixtureConnection);

  expect(Object.values(expectedRows).map((rows) => rows.length)).not.toContain(0);
  expect(await readAllRows(fixtureConnection)).toMatchObject(expectedRows);
});

test('a version 1 file loads its events after migration', async () => {
  const { events } = await loadCatalog(await openDatabase(fixtureConnection));

  expect(events).toMatchObject([
    { note: 'Front row', artists: [{ name: 'Juno Vale' }, { name: 'Kestrel' }], syncState: 'conflict' },
    { date: '1997', venue: { name: 'Harbour Hall' }, syncState: 'local' },
  ]);
});

test('a migrated version 1 file has the schema of a new database', async () => {
  const expectedSchema = await readSchema(await openDatabase(openNodeSqlConnection()));

  expect(await readSchema(await openDatabase(fixtureConnection))).toEqual(expectedSchema);
});

test('a failed migration changes nothing', async () => {
  const database = await openDatabase(fixtureConnection);
  const expectedRows = await readAllRows(fixtureConnection);

  const migration = applyMigrations(database, [...MIGRATIONS, ['DROP TABLE events', 'INVALID']]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await readAllRows(fixtureConnection)).toEqual(expectedRows);
});

test('a file of a newer version is refused', async () => {
  await fixtureConnection.execute('PRAGMA user_version = 999', []);

  await expect(openDatabase(fixtureConnection)).rejects.toThrow('user_version=999');
});
