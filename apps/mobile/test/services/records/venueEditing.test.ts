import { listDeletedEvents, loadCatalog } from '../../../src/database/records/catalogRepository';
import { getVenueRow } from '../../../src/database/records/venueRepository';
import { UNKNOWN_VENUE } from '../../../src/domain/venues/venueIdentity';
import { deleteVenue, mergeVenues, updateVenue } from '../../../src/services/records/venueEditing';
import { createTestContext, insertTestEvent } from '../../support/testContext';
import { insertDeletedEvent } from './recordTestContext';

let context;
let hall;
let attic;
beforeEach(async () => {
  context = await createTestContext();
  hall = (await insertTestEvent(context)).venue;
  attic = (await insertDeletedEvent(context, { venue: { ...UNKNOWN_VENUE, name: 'Attic' } })).venue;
});

test('an edit of a synced venue is marked for the next push', async () => {
  await context.database.updateTable('venues').set({ syncState: 'synced' }).execute();

  await updateVenue(context, { venue: { ...hall, name: ' Dock ' }, openedVenue: hall });

  expect(await getVenueRow(context.database, hall.id)).toMatchObject({
    name: 'Dock',
    nameKey: 'dock',
    syncState: 'pending',
  });
});

test('the target of a merge takes the events, and the location that it lacks', async () => {
  await mergeVenues(context, { source: hall, targetId: attic.id });

  expect(await loadCatalog(context.database)).toMatchObject({
    events: [{ venueId: attic.id }],
    venues: [{ ...hall, id: attic.id, name: 'Attic' }],
  });
});

test('a merge moves deleted events too', async () => {
  await mergeVenues(context, { source: attic, targetId: hall.id });

  expect(await listDeletedEvents(context.database)).toMatchObject([{ venue: hall }]);
});

test('deletion is refused with the number of live events', async () => {
  await insertDeletedEvent(context);

  expect(await deleteVenue(context, hall.id)).toEqual({ status: 'referenced', eventCount: 1 });
});

test('a venue whose events are all deleted can be deleted', async () => {
  await deleteVenue(context, attic.id);

  expect((await loadCatalog(context.database)).venues).toEqual([hall]);
});
