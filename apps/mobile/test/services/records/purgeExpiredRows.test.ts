import { DAY_MS } from '../../../src/domain/dates';
import { addManualPhotos } from '../../../src/services/photos/photoEditing';
import { purgeExpiredRows } from '../../../src/services/records/purgeExpiredRows';
import { insertTestEvent } from '../../support/testContext';
import { createPhotoContext } from '../photos/photoTestContext';
import { deleteReferences, insertDeletedEvent } from './recordTestContext';

const TABLE_NAMES = ['artists', 'events', 'photos', 'venues'];

let context;
beforeEach(async () => {
  context = await createPhotoContext();
  const event = await insertDeletedEvent(context);
  await addManualPhotos(context, event.id, ['pick']);
  await deleteReferences(context, event);
});

/** Returns the table name of each purged row. */
async function purgeAfterDays(dayCount) {
  context.clock.advanceTime(dayCount * DAY_MS);
  await purgeExpiredRows(context);
  const tombstones = await context.database
    .selectFrom('tombstones')
    .select('tableName')
    .orderBy('tableName')
    .execute();
  return tombstones.map(({ tableName }) => tableName);
}

test('nothing is purged within 30 days', async () => {
  expect(await purgeAfterDays(29.9)).toEqual([]);
});

test('after 30 days, tombstones replace the deleted rows and live rows stay', async () => {
  const liveEvent = await insertTestEvent(context);
  await addManualPhotos(context, liveEvent.id, ['pick']);

  expect(await purgeAfterDays(30.1)).toEqual(TABLE_NAMES);
  for (const tableName of TABLE_NAMES) {
    expect(await context.database.selectFrom(tableName).select('deleted').execute()).toEqual([
      { deleted: 0 },
    ]);
  }
});

test("a purged event's photo files are deleted", async () => {
  await purgeAfterDays(31);

  expect([...context.photoFileStore.bytesByPath.keys()]).toEqual(['pick']);
});

test('a photo that the server has outlasts its event', async () => {
  await context.database.updateTable('photos').set({ syncState: 'synced' }).execute();

  expect(await purgeAfterDays(31)).toEqual(['artists', 'events', 'venues']);
});

test('an expired artist and venue stay while a restorable event references them', async () => {
  await context.database.updateTable('events').set({ updatedAt: '2026-07-01T00:00:00.000Z' }).execute();

  expect(await purgeAfterDays(31)).toEqual([]);
});
