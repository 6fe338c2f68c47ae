import { deleteEvent } from '../../../src/database/records/eventRepository';
import { deleteArtist } from '../../../src/services/records/artistEditing';
import { deleteVenue } from '../../../src/services/records/venueEditing';
import { insertTestEvent } from '../../support/testContext';

export async function insertDeletedEvent(context, overrides) {
  const event = await insertTestEvent(context, overrides);
  await deleteEvent(context.database, event.id, context.clock.getNow().toISOString());
  return event;
}

export async function deleteReferences(context, event) {
  await deleteArtist(context, event.artistIds[0]);
  await deleteVenue(context, event.venueId);
}
