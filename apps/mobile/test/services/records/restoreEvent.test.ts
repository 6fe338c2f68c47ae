import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { restoreEvent } from '../../../src/services/records/restoreEvent';
import { createTestContext, insertTestEvent } from '../../support/testContext';
import { deleteReferences, insertDeletedEvent } from './recordTestContext';

let context;
let event;
beforeEach(async () => {
  context = await createTestContext();
  event = await insertDeletedEvent(context);
  await deleteReferences(context, event);
});

test('the deleted artist and venue are restored with their event', async () => {
  await restoreEvent(context, event.id);

  expect(await loadCatalog(context.database)).toMatchObject({
    events: [{ id: event.id }],
    artists: event.artists,
    venues: [event.venue],
  });
});

test('an artist and a venue that were created again are reused', async () => {
  const { artists, venue } = await insertTestEvent(context);

  await restoreEvent(context, event.id);

  expect(await loadCatalog(context.database)).toMatchObject({
    events: [
      { artists, venue },
      { artists, venue },
    ],
    artists,
    venues: [venue],
  });
});
