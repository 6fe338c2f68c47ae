import { upsertRows } from '../../database/bulkStatements';
import { createArtistRow, listLiveArtistsByName } from '../../database/records/artistRepository';
import { loadEventSummaries } from '../../database/records/catalogRepository';
import { createEventRow, getEventColumns, getEventRow } from '../../database/records/eventRepository';
import { createVenueRow, findLiveDuplicateVenue, findVenueRow } from '../../database/records/venueRepository';
import { applyRowChanges } from '../../database/syncColumns';
import type { ArtistId, EventDraft, EventSummary, VenueDraft, VenueId } from '../../domain/records';
import { deduplicateNames, getNameKey } from '../../domain/text';
import { mergeVenuePosition } from '../../domain/venues/venueIdentity';
import type { WriteContext } from '../serviceContext';

export interface SaveEventResult {
  event: EventSummary;
  /** True if a stored venue received a more precise position, which affects its other events. */
  isVenueUpdated: boolean;
}

async function resolveArtistIds(context: WriteContext, artistNames: string[]): Promise<ArtistId[]> {
  const { database, clock, generateId } = context;
  const now = clock.getNow().toISOString();
  const storedRows = await listLiveArtistsByName(database, artistNames);
  const storedRowsByKey = new Map(storedRows.map((row) => [row.nameKey, row]));

  const rows = deduplicateNames(artistNames).map(
    (name) => storedRowsByKey.get(getNameKey(name)) ?? createArtistRow(generateId(), name, now),
  );
  const newRows = rows.filter((row) => !storedRowsByKey.has(row.nameKey));
  await upsertRows(database, 'artists', newRows);
  return rows.map((row) => row.id);
}

async function resolveVenue(
  { database, clock, generateId }: WriteContext,
  venue: VenueDraft,
): Promise<{ venueId: VenueId; isVenueUpdated: boolean }> {
  const selectedRow = venue.id === undefined ? undefined : await findVenueRow(database, venue.id);
  if (selectedRow?.deleted === 0) return { venueId: selectedRow.id, isVenueUpdated: false };

  const now = clock.getNow().toISOString();
  const duplicateRow = await findLiveDuplicateVenue(database, venue);
  if (!duplicateRow) {
    const newRow = createVenueRow(generateId(), venue, now);
    await upsertRows(database, 'venues', [newRow]);
    return { venueId: newRow.id, isVenueUpdated: false };
  }

  const mergedRow = mergeVenuePosition(duplicateRow, venue);
  const isVenueUpdated = mergedRow !== duplicateRow;
  if (isVenueUpdated) await upsertRows(database, 'venues', [applyRowChanges(duplicateRow, mergedRow, now)]);
  return { venueId: duplicateRow.id, isVenueUpdated };
}

/** Stores `draft` together with its new artists and venue in one transaction. */
export function saveEvent(context: WriteContext, draft: EventDraft): Promise<SaveEventResult> {
  return context.database.transaction().execute(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const artistIds = await resolveArtistIds(transactionContext, draft.artistNames);
    const { venueId, isVenueUpdated } = await resolveVenue(transactionContext, draft.venue);

    const now = context.clock.getNow().toISOString();
    const content = { ...draft, artistIds, venueId };
    const eventRow =
      draft.id === undefined
        ? createEventRow(context.generateId(), content, now)
        : applyRowChanges(
            await getEventRow(transaction, draft.id),
            { ...getEventColumns(content), deleted: 0 },
            now,
          );
    await upsertRows(transaction, 'events', [eventRow]);

    const [event] = await loadEventSummaries(transaction, [eventRow]);
    if (!event) throw new Error(`No event summary for eventId=${eventRow.id}`);
    return { event, isVenueUpdated };
  });
}
