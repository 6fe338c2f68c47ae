import { listDeletedEvents, loadCatalog } from '../../../src/database/records/catalogRepository';
import { DAY_MS } from '../../../src/domain/dates';
import { countRemainingRetentionDays } from '../../../src/domain/events/retention';
import { deleteArtist, mergeArtists, renameArtist } from '../../../src/services/records/artistEditing';
import { createTestContext, insertTestEvent } from '../../support/testContext';
import { insertDeletedEvent } from './recordTestContext';

let context;
let ferro;
let juno;
beforeEach(async () => {
  context = await createTestContext();
  [ferro, , juno] = (await insertTestEvent(context, { artistNames: ['Ferro', 'Okra', 'Juno'] })).artists;
});

const listArtistNames = async () =>
  (await loadCatalog(context.database)).artists.map(({ name }) => name).sort();

test('an artist can change the letter case of its own name', async () => {
  await renameArtist(context, { ...ferro, name: 'FERRO' });

  expect(await listArtistNames()).toEqual(['FERRO', 'Juno', 'Okra']);
});

test("renaming to another artist's name reports that artist", async () => {
  expect(await renameArtist(context, { ...ferro, name: 'juno' })).toMatchObject({
    status: 'duplicate',
    existingArtist: juno,
  });
});

test('a merge deletes the source', async () => {
  await mergeArtists(context, { sourceId: ferro.id, targetId: juno.id });

  expect(await listArtistNames()).toEqual(['Juno', 'Okra']);
});

test('merging two artists of one event keeps the higher billing, once', async () => {
  await mergeArtists(context, { sourceId: ferro.id, targetId: juno.id });

  const { events } = await loadCatalog(context.database);
  expect(events[0].artists.map(({ name }) => name)).toEqual(['Juno', 'Okra']);
});

test('a merge moves a deleted event without extending its retention', async () => {
  await insertDeletedEvent(context, { artistNames: ['Ferro'] });
  context.clock.advanceTime(10.5 * DAY_MS);

  await mergeArtists(context, { sourceId: ferro.id, targetId: juno.id });

  const [event] = await listDeletedEvents(context.database);
  expect(event.artistIds).toEqual([juno.id]);
  expect(countRemainingRetentionDays(event.updatedAt, context.clock.getNow())).toBe(20);
});

test('deletion is refused with the number of live events', async () => {
  await insertTestEvent(context, { artistNames: ['Ferro'] });
  await insertDeletedEvent(context, { artistNames: ['Ferro'] });

  expect(await deleteArtist(context, ferro.id)).toEqual({ status: 'referenced', eventCount: 2 });
});

test('an artist whose events are all deleted can be deleted', async () => {
  const event = await insertDeletedEvent(context, { artistNames: ['Zinc'] });

  await deleteArtist(context, event.artistIds[0]);

  expect(await listArtistNames()).toEqual(['Ferro', 'Juno', 'Okra']);
});
