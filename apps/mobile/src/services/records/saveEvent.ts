import { upsertRows } from '../../database/bulkStatements';
import { listLiveArtistsByName } from '../../database/records/artistRepository';
import { loadEventSummaries } from '../../database/records/catalogRepository';
import {
  createEventRow,
  getEventColumns,
  getEventFields,
  getEventRow,
  parseArtistIds,
} from '../../database/records/eventRepository';
import type { EventRow } from '../../database/schema';
import { applyRowChanges, hasRowChanges } from '../../database/syncColumns';
import { normalizeEventFields } from '../../domain/events/eventFields';
import type { ArtistId, EventDraft, EventSummary } from '../../domain/records';
import { findDiscardedTexts } from '../../domain/sync/textConflicts';
import { mergeEditedArtistIds, mergeEditedFields } from '../../domain/sync/threeWayMerge';
import { getNameKey } from '../../domain/text';
import type { WriteContext } from '../serviceContext';
import { resolveArtistIds, resolveVenue } from './resolveReferences';
import { restoreReferences } from './restoreEvent';

export interface SaveEventResult {
  event: EventSummary;
  /** True if `event` is not enough to update a cache: its venue changed or is undelivered, or a text conflicts. */
  isReloadRequired: boolean;
}

interface EventWrite extends Pick<SaveEventResult, 'isReloadRequired'> {
  eventRow: EventRow;
}

async function insertEvent(context: WriteContext, draft: EventDraft): Promise<EventWrite> {
  const artistIds = await resolveArtistIds(context, draft.artistNames);
  const { venueId, isVenueUpdated } = await resolveVenue(context, draft.venue);
  const now = context.clock.getNow().toISOString();
  const eventRow = createEventRow(context.generateId(), { ...draft, artistIds, venueId }, now);
  await upsertRows(context.database, 'events', [eventRow]);
  return { eventRow, isReloadRequired: isVenueUpdated };
}

async function resolveEditedArtistIds(
  context: WriteContext,
  { artistNames }: EventDraft,
  openedEvent: EventSummary,
  storedIds: ArtistId[],
): Promise<ArtistId[]> {
  // Since the editor opened, sync may have renamed an artist or replaced it with its duplicate.
  const liveRows = await listLiveArtistsByName(
    context.database,
    openedEvent.artists.map(({ name }) => name),
  );
  const openedArtists = openedEvent.artists.map((artist) => {
    if (storedIds.includes(artist.id)) return artist;
    return liveRows.find((row) => row.nameKey === getNameKey(artist.name)) ?? artist;
  });
  return mergeEditedArtistIds({
    opened: openedArtists.map((artist) => artist.id),
    edited: await resolveArtistIds(context, artistNames, openedArtists),
    stored: storedIds,
  });
}

async function updateEvent(
  context: WriteContext,
  draft: EventDraft,
  openedEvent: EventSummary,
): Promise<EventWrite> {
  const { database, clock } = context;
  const now = clock.getNow().toISOString();
  const storedRow = await getEventRow(database, openedEvent.id);

  const fields = mergeEditedFields(
    {
      opened: normalizeEventFields(openedEvent),
      edited: normalizeEventFields(draft),
      stored: getEventFields(storedRow),
    },
    ['date', 'endDate'],
  );
  const artistIds = await resolveEditedArtistIds(context, draft, openedEvent, parseArtistIds(storedRow));
  const { venueId, isVenueUpdated } =
    draft.venue.id === openedEvent.venue.id
      ? { venueId: storedRow.venueId, isVenueUpdated: false }
      : await resolveVenue(context, draft.venue);
  const references = await restoreReferences(database, { artistIds, venueId }, now);

  const changes = { ...getEventColumns({ ...fields, ...references }), deleted: 0 as const };
  const eventRow = hasRowChanges(storedRow, changes) ? applyRowChanges(storedRow, changes, now) : storedRow;
  const conflicts = findDiscardedTexts(eventRow, storedRow, openedEvent);
  await upsertRows(database, 'events', [eventRow]);
  await upsertRows(database, 'textConflicts', conflicts);
  return { eventRow, isReloadRequired: isVenueUpdated || conflicts.length > 0 };
}

/** Stores `draft` together with its new artists and venue in one transaction. */
export function saveEvent(context: WriteContext, draft: EventDraft): Promise<SaveEventResult> {
  return context.database.transaction().execute(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const { eventRow, isReloadRequired } = draft.openedEvent
      ? await updateEvent(transactionContext, draft, draft.openedEvent)
      : await insertEvent(transactionContext, draft);

    const [event] = await loadEventSummaries(transaction, [eventRow]);
    if (!event) throw new Error(`No event summary for eventId=${eventRow.id}`);
    return { event, isReloadRequired: isReloadRequired || event.venue.id !== event.venueId };
  });
}
