import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { getInitialSyncColumns } from '../../../src/database/syncColumns';
import { createEventDraft } from '../../../src/domain/forms/eventForm';
import { undoImport } from '../../../src/services/import/undoImport';
import { TEST_TIMESTAMP } from '../../support/builders';
import { insertTestEvent } from '../../support/testContext';
import { createImportContext, importLines, listStoredLineups } from './importTestContext';

const LINES = [
  'Date,Artist,Venue,City,Notes',
  '2023-06-10,Juno Vale / AM/PM,Harbour Hall,Hamburg,Loud',
  '2019-04-23,Okra Sun,The Lantern,Leeds,',
];

let context, storedEvent, receipt;
beforeEach(async () => {
  context = await createImportContext();
  storedEvent = await insertTestEvent(context);
  receipt = await importLines(context, LINES);
});

async function editEvent(eventId, changes) {
  const event = (await loadCatalog(context.database)).events.find(({ id }) => id === eventId);
  await insertTestEvent(context, { ...createEventDraft(event), ...changes });
}

test('undo restores the previous catalog', async () => {
  await undoImport(context, receipt);

  expect(await loadCatalog(context.database)).toEqual({
    events: [{ ...storedEvent, updatedAt: expect.any(String) }],
    artists: storedEvent.artists,
    venues: [storedEvent.venue],
  });
});

test.each(['events', 'artists', 'venues'])('synced %s become pending deletions', async (tableName) => {
  await context.database.updateTable(tableName).set({ syncState: 'synced' }).execute();

  await undoImport(context, receipt);

  const deletedRows = await context.database
    .selectFrom(tableName)
    .selectAll()
    .where('deleted', '=', 1)
    .execute();
  expect(new Set(deletedRows.map((row) => row.syncState))).toEqual(new Set(['pending']));
});

test('an imported event that was edited stays, with its artist and venue', async () => {
  await editEvent(receipt.createdEvents[0].id, { rating: 5 });

  await undoImport(context, receipt);

  const { events } = await loadCatalog(context.database);
  expect(events[1]).toMatchObject({
    rating: 5,
    artists: [{ name: 'Okra Sun' }],
    venue: { name: 'The Lantern' },
  });
});

test('an imported event with a manual photo stays', async () => {
  const photo = {
    id: 'photo',
    eventId: receipt.createdEvents[0].id,
    source: 'manual',
    dismissed: 0,
    uploadState: 'none',
    createdAt: TEST_TIMESTAMP,
  };
  await context.database
    .insertInto('photos')
    .values({ ...photo, ...getInitialSyncColumns(TEST_TIMESTAMP) })
    .execute();

  const result = await undoImport(context, receipt);

  expect(result).toEqual({ deletedEventCount: 0, revertedEventCount: 1, keptEventCount: 1 });
});

test('an extended event loses the added artist but keeps a later edit', async () => {
  await editEvent(storedEvent.id, { note: 'Mine' });

  await undoImport(context, receipt);

  expect((await loadCatalog(context.database)).events).toMatchObject([
    { artists: storedEvent.artists, note: 'Mine' },
  ]);
});

test('an imported artist that a newer event uses stays', async () => {
  await insertTestEvent(context, { date: '2024-01-01', artistNames: ['Okra Sun'] });

  await undoImport(context, receipt);

  expect(await listStoredLineups(context)).toEqual([['Okra Sun'], ['Juno Vale']]);
});

test('a second undo changes nothing', async () => {
  await undoImport(context, receipt);

  expect(await undoImport(context, receipt)).toEqual({
    deletedEventCount: 0,
    revertedEventCount: 0,
    keptEventCount: 0,
  });
});

test('the file can be imported again after an undo', async () => {
  await undoImport(context, receipt);

  await importLines(context, LINES);

  expect(await listStoredLineups(context)).toEqual([['Juno Vale', 'AM/PM'], ['Okra Sun']]);
});
