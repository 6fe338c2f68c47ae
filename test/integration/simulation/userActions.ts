import { listDeletedEvents, loadCatalog } from '../../../apps/mobile/src/database/records/catalogRepository';
import {
  deleteEvent,
  getEventRow,
  listEventRowsByArtist,
  listEventRowsByVenue,
} from '../../../apps/mobile/src/database/records/eventRepository';
import { createEventDraft } from '../../../apps/mobile/src/domain/forms/eventForm';
import {
  deleteArtist,
  mergeArtists,
  renameArtist,
} from '../../../apps/mobile/src/services/records/artistEditing';
import { restoreEvent } from '../../../apps/mobile/src/services/records/restoreEvent';
import { saveEvent } from '../../../apps/mobile/src/services/records/saveEvent';
import { deleteVenue, mergeVenues } from '../../../apps/mobile/src/services/records/venueEditing';
import { buildEventDraft, buildVenueFields } from '../../../apps/mobile/test/support/builders';
import { addDismissal, addManualPhoto, listLivePhotos, removePhoto } from '../support/testPhotos';

// Few names, in several spellings, so that the devices often create duplicates.
const ARTIST_NAMES = ['Juno Vale', 'JUNO VALE', 'Straße', 'STRASSE', 'Kestrel', 'Marlow', 'Odile'];
const VENUE_NAMES = ['Harbour Hall', 'harbour hall', 'The Cellar', 'Pier Nine'];

function generateUniqueText({ history }) {
  return `text ${++history.textCount}`;
}

function pickReferences({ random }) {
  const locationPrecision = random.pickItem(['exact', 'city']);
  return {
    artistNames: Array.from({ length: random.getInteger(1, 2) }, () => random.pickItem(ARTIST_NAMES)),
    venue: buildVenueFields({ name: random.pickItem(VENUE_NAMES), locationPrecision }),
  };
}

async function recordEventWrite({ history }, device, eventId) {
  history.eventWrites.push(await getEventRow(device.database, eventId));
}

/** Every save has a unique title. A text that the user overwrites is no longer expected to survive. */
async function saveDraft(simulation, device, draft) {
  const { random, history } = simulation;
  const changes = { title: generateUniqueText(simulation) };
  const textField = random.pickItem(['note', 'setlist', null]);
  if (textField) changes[textField] = generateUniqueText(simulation);

  const { event } = await saveEvent(device, { ...draft, ...changes });
  await recordEventWrite(simulation, device, event.id);
  if (textField) {
    history.eventIdsByExpectedText.delete(draft[textField]);
    history.eventIdsByExpectedText.set(changes[textField], event.id);
  }
}

/** Builds an action on a random item of `listItems`. It does nothing if there is none. */
function withRandomItem(listItems, runAction) {
  return async (simulation, device) => {
    const items = await listItems(device);
    if (items.length > 0) await runAction(simulation, device, simulation.random.pickItem(items));
  };
}

const withRandomRecord = (listName, runAction) =>
  withRandomItem(async (device) => (await loadCatalog(device.database))[listName], runAction);

const createEvent = (simulation, device) =>
  saveDraft(simulation, device, buildEventDraft(pickReferences(simulation)));

export const editRandomEvent = withRandomRecord('events', (simulation, device, event) => {
  const references = simulation.random.getFraction() < 0.6 ? {} : pickReferences(simulation);
  return saveDraft(simulation, device, { ...createEventDraft(event), ...references });
});

const deleteRandomEvent = withRandomRecord('events', async (simulation, device, event) => {
  await deleteEvent(device.database, event.id, device.clock.getNow().toISOString());
  await recordEventWrite(simulation, device, event.id);
});

const restoreRandomEvent = withRandomItem(
  (device) => listDeletedEvents(device.database),
  async (simulation, device, event) => {
    await restoreEvent(device, event.id);
    await recordEventWrite(simulation, device, event.id);
  },
);

const renameRandomArtist = withRandomRecord('artists', ({ random }, device, { id }) =>
  renameArtist(device, { id, name: random.pickItem(ARTIST_NAMES) }),
);
const deleteRandomArtist = withRandomRecord('artists', (_, device, { id }) => deleteArtist(device, id));
const deleteRandomVenue = withRandomRecord('venues', (_, device, { id }) => deleteVenue(device, id));

/** A merge is expected to rewrite each event of its source 1 ms after the version that the device has. */
function createMergeAction(listName, listEventRows, mergeRecords) {
  return withRandomRecord(listName, async ({ random, history }, device, source) => {
    const targets = (await loadCatalog(device.database))[listName].filter(({ id }) => id !== source.id);
    if (targets.length === 0) return;

    for (const row of await listEventRows(device.database, source.id)) {
      history.eventWrites.push({ ...row, updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString() });
    }
    await mergeRecords(device, { source, sourceId: source.id, targetId: random.pickItem(targets).id });
  });
}

const mergeRandomArtists = createMergeAction('artists', listEventRowsByArtist, mergeArtists);
const mergeRandomVenues = createMergeAction('venues', listEventRowsByVenue, mergeVenues);

const addPhoto = withRandomRecord('events', async ({ random, history }, device, event) => {
  const photo = await (random.getFraction() < 0.6
    ? addManualPhoto(device, event.id)
    : addDismissal(device, event.id, device.generateId()));
  history.eventIdsByExpectedPhotoId.set(photo.id, event.id);
});

const removeRandomPhoto = withRandomItem(listLivePhotos, async ({ history }, device, photo) => {
  await removePhoto(device, photo);
  history.eventIdsByExpectedPhotoId.delete(photo.id);
});

/** Pairs of an action and its relative frequency. */
export const USER_ACTIONS = [
  [createEvent, 4],
  [editRandomEvent, 7],
  [deleteRandomEvent, 2],
  [restoreRandomEvent, 1],
  [renameRandomArtist, 1],
  [deleteRandomArtist, 3],
  [deleteRandomVenue, 2],
  [mergeRandomArtists, 1],
  [mergeRandomVenues, 1],
  [addPhoto, 2],
  [removeRandomPhoto, 1],
];
