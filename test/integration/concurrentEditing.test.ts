import { loadCatalog } from '../../apps/mobile/src/database/records/catalogRepository';
import { listTextConflicts } from '../../apps/mobile/src/database/sync/conflictRepository';
import { createEventDraft, createEventFormValues } from '../../apps/mobile/src/domain/forms/eventForm';
import { createEventFormSchema } from '../../apps/mobile/src/domain/forms/eventFormSchema';
import { mergeArtists, renameArtist } from '../../apps/mobile/src/services/records/artistEditing';
import { mergeVenues, updateVenue } from '../../apps/mobile/src/services/records/venueEditing';
import { buildVenueFields, TEST_TODAY } from '../../apps/mobile/test/support/builders';
import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { setUpTestServer } from '../../apps/server/test/support/testServer';
import {
  createUnreachableError,
  editEvent,
  listEvents,
  removeEvent,
  saveOpenedEvent,
  signInTwoDevices,
  syncDevices,
} from './support/testDevice';

const server = setUpTestServer();
let phone;
let tablet;
let event;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  event = await insertTestEvent(tablet, { artistNames: ['Juno', 'Okra'] });
  await syncDevices(tablet);
  tablet.clock.advanceTime(1000);
  phone.clock.advanceTime(2000);
});

function editVenue(device, openedVenue, changes) {
  return updateVenue(device, { venue: { ...openedVenue, ...changes }, openedVenue });
}

async function syncAndFindEvent() {
  await syncDevices(phone, tablet, phone);
  const syncedEvent = (await listEvents(phone)).find(({ id }) => id === event.id);
  return syncedEvent && createEventDraft(syncedEvent);
}

describe('an editor that is open during a sync', () => {
  async function deliverTabletEdit(changes) {
    await editEvent(tablet, event.id, changes);
    await syncDevices(tablet, phone);
  }

  test('keeps the delivered fields that the user did not change', async () => {
    const changes = {
      note: 'Loud',
      setlist: 'Opener',
      artistNames: ['Ferro'],
      venue: buildVenueFields({ name: 'Dock' }),
    };
    await deliverTabletEdit(changes);

    await saveOpenedEvent(phone, event, { rating: 5 });

    expect(await syncAndFindEvent()).toMatchObject({ ...changes, rating: 5, syncState: 'synced' });
  });

  test.each(['note', 'setlist'])('stores a conflict if both sides changed the %s', async (field) => {
    await deliverTabletEdit({ [field]: 'Tablet' });

    await saveOpenedEvent(phone, event, { [field]: 'Phone' });

    expect(await syncAndFindEvent()).toMatchObject({ [field]: 'Phone', syncState: 'conflict' });
    expect(await listTextConflicts(phone.database, event.id)).toMatchObject([{ field, otherText: 'Tablet' }]);
  });

  test('combines the artist changes of both sides', async () => {
    await deliverTabletEdit({ artistNames: ['Ferro', 'Juno'] });

    await saveOpenedEvent(phone, event, { artistNames: ['Juno', 'Okra', 'Zinc'] });

    expect((await syncAndFindEvent()).artistNames).toEqual(['Ferro', 'Juno', 'Zinc']);
  });

  test("keeps the user's artist if the two sides together removed all", async () => {
    await deliverTabletEdit({ artistNames: ['Juno'] });

    await saveOpenedEvent(phone, event, { artistNames: ['Okra'] });

    expect((await syncAndFindEvent()).artistNames).toEqual(['Okra']);
  });

  test('does not recreate a renamed artist under its old name', async () => {
    await renameArtist(tablet, { id: event.artistIds[0], name: 'Juno Vale' });
    await syncDevices(tablet, phone);

    await saveOpenedEvent(phone, event, { artistNames: ['Okra', 'Juno'] });

    expect((await syncAndFindEvent()).artistNames).toEqual(['Okra', 'Juno Vale']);
  });

  test('does not combine a new date with a delivered last day', async () => {
    await deliverTabletEdit({ endDate: '2023-06-12' });

    await saveOpenedEvent(phone, event, { date: '2023-07-01' });

    expect(await syncAndFindEvent()).toMatchObject({ date: '2023-07-01', endDate: null });
  });

  test("keeps a venue's delivered position when the user renames it", async () => {
    await editVenue(tablet, event.venue, { lat: 50 });
    await syncDevices(tablet, phone);

    await editVenue(phone, event.venue, { name: 'Dock' });

    expect((await syncAndFindEvent()).venue).toMatchObject({ name: 'Dock', lat: 50 });
  });
});

test('a rename reaches the duplicate that sync merged the opened artist or venue into', async () => {
  const { artists, venue } = await insertTestEvent(phone, { artistNames: ['Juno'] });
  await syncDevices(phone);

  await renameArtist(phone, { ...artists[0], name: 'Juno Vale' });
  await editVenue(phone, venue, { name: 'Dock' });

  expect(await syncAndFindEvent()).toMatchObject({
    artistNames: ['Juno Vale', 'Okra'],
    venue: { name: 'Dock' },
  });
});

test("a save without a change does not revert another device's edit", async () => {
  await syncDevices(phone);
  await editEvent(tablet, event.id, { rating: 5 });

  await editEvent(phone, event.id, {});

  expect((await syncAndFindEvent()).rating).toBe(5);
});

describe('an event that arrived before its artists and venue', () => {
  beforeEach(async () => {
    await editVenue(tablet, event.venue, { name: 'Dock' });
    for (const { id, name } of event.artists) await renameArtist(tablet, { id, name: name.toUpperCase() });
    await syncDevices(tablet);
    phone.network.interceptors.pullChanges = (sendRequest, request) => {
      if (request.cursor.revision > 0) throw createUnreachableError();
      request.maxRowCount = 1;
      return sendRequest();
    };
    await phone.scheduler.syncNow();
    phone.network.interceptors = {};
  });

  test('passes the form validation', async () => {
    const [openedEvent] = await listEvents(phone);
    const values = createEventFormValues(createEventDraft(openedEvent), TEST_TODAY);

    expect(values.artistNames).toEqual([]);
    expect(createEventFormSchema(TEST_TODAY, openedEvent).isValidSync(values)).toBe(true);
  });

  test('keeps its references through an edit', async () => {
    await editEvent(phone, event.id, { rating: 4 });

    expect(await syncAndFindEvent()).toMatchObject({ rating: 4, artistIds: event.artistIds });
    expect((await loadCatalog(phone.database)).venues).toMatchObject([{ name: 'Dock' }]);
  });

  test('keeps its artists when the user adds another', async () => {
    await editEvent(phone, event.id, { artistNames: ['Zinc'] });

    expect((await syncAndFindEvent()).artistNames).toEqual(['JUNO', 'OKRA', 'Zinc']);
  });
});

describe.each([
  [
    'artists',
    (target) => mergeArtists(phone, { sourceId: event.artistIds[0], targetId: target.artistIds[0] }),
  ],
  ['venues', (target) => mergeVenues(phone, { source: event.venue, targetId: target.venueId })],
])('a later merge of two %s', (_, mergeIntoReferencesOf) => {
  let otherEvent;

  beforeEach(async () => {
    otherEvent = await insertTestEvent(tablet, { venue: buildVenueFields({ name: 'Dock' }) });
    await syncDevices(tablet, phone);
  });

  test('does not resurrect an event that another device deleted', async () => {
    await removeEvent(tablet, event.id);

    await mergeIntoReferencesOf(otherEvent);

    expect(await syncAndFindEvent()).toBeUndefined();
  });

  test("does not revert another device's edits", async () => {
    await editEvent(tablet, event.id, { rating: 5 });
    await editVenue(tablet, otherEvent.venue, { name: 'Dock Two' });

    await mergeIntoReferencesOf(otherEvent);

    expect((await syncAndFindEvent()).rating).toBe(5);
    expect((await loadCatalog(phone.database)).venues.map(({ name }) => name)).toContain('Dock Two');
  });
});
