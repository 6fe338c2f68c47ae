import {
  listLiveArtistKeys,
  listLiveEventRows,
  listLiveVenues,
} from '../../database/import/importRepository';
import { createArtistRow } from '../../database/records/artistRepository';
import { createEventRow, getEventColumns, parseArtistIds } from '../../database/records/eventRepository';
import { createVenueRow } from '../../database/records/venueRepository';
import type { ArtistRow, EventRow, VenueRow } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import { groupByKey, indexById, memoizeByIdentity } from '../../domain/collections';
import type { EventMatches } from '../../domain/import/importPlan';
import { memoizeByText } from '../../domain/import/lookups';
import type { IsoDateTime, VenueDraft } from '../../domain/records';
import { getNameKey } from '../../domain/text';
import { areDuplicateVenues, getVenueKey } from '../../domain/venues/venueIdentity';
import type { WriteContext } from '../serviceContext';
import type { Scheduler } from './scheduler';

/** The rows that an import wrote. `undoImport` reverts them. */
export interface ImportReceipt {
  createdArtists: ArtistRow[];
  createdVenues: VenueRow[];
  createdEvents: EventRow[];
  extendedEvents: { previousRow: EventRow; writtenRow: EventRow }[];
}

/** `resolveId` appends to `createdRows` when no stored row fits. */
interface IdResolver<Input, Row> {
  resolveId: (input: Input) => string;
  createdRows: Row[];
}

async function createArtistIdResolver(
  { database, generateId }: WriteContext,
  now: IsoDateTime,
): Promise<IdResolver<string, ArtistRow>> {
  const idsByKey = new Map((await listLiveArtistKeys(database)).map((row) => [row.nameKey, row.id]));
  const createdRows: ArtistRow[] = [];
  const resolveId = memoizeByText((name) => {
    const knownId = idsByKey.get(getNameKey(name));
    if (knownId !== undefined) return knownId;

    const row = createArtistRow(generateId(), name, now);
    idsByKey.set(row.nameKey, row.id);
    createdRows.push(row);
    return row.id;
  });
  return { resolveId, createdRows };
}

async function createVenueIdResolver(
  { database, generateId }: WriteContext,
  now: IsoDateTime,
): Promise<IdResolver<VenueDraft, VenueRow>> {
  const storedRows = await listLiveVenues(database);
  const storedRowsById = indexById(storedRows);
  const storedRowsByKey = groupByKey(storedRows, getVenueKey);
  const createdRows: VenueRow[] = [];
  // A plan has one object per distinct venue.
  const resolveId = memoizeByIdentity((venue: VenueDraft) => {
    const storedRow =
      storedRowsById.get(venue.id ?? '') ??
      storedRowsByKey.get(getVenueKey(venue))?.find((row) => areDuplicateVenues(row, venue));
    if (storedRow) return storedRow.id;

    const row = createVenueRow(generateId(), venue, now);
    createdRows.push(row);
    return row.id;
  });
  return { resolveId, createdRows };
}

/** Builds the rows that store `matches`, without writing them. */
export async function buildReceipt(
  context: WriteContext,
  matches: EventMatches,
  scheduler: Scheduler,
): Promise<ImportReceipt> {
  const now = context.clock.getNow().toISOString();
  const artists = await createArtistIdResolver(context, now);
  const venues = await createVenueIdResolver(context, now);

  const createdEvents = await scheduler.mapItems(matches.readyEvents, ({ draft }) => {
    const artistIds = draft.artistNames.map(artists.resolveId);
    return createEventRow(
      context.generateId(),
      { ...draft, artistIds, venueId: venues.resolveId(draft.venue) },
      now,
    );
  });

  const extendedIds = matches.extendedEvents.map((event) => event.eventId);
  const previousRowsById = indexById(await listLiveEventRows(context.database, extendedIds));
  const extendedEvents = await scheduler.mapItems(matches.extendedEvents, (event) => {
    const previousRow = previousRowsById.get(event.eventId);
    if (!previousRow) throw new Error(`No event row for eventId=${event.eventId}`);
    // The stored ids stay, including those of artists that sync has not delivered yet.
    const artistIds = [...parseArtistIds(previousRow), ...event.addedArtistNames.map(artists.resolveId)];
    const columns = getEventColumns({ ...event.draft, artistIds, venueId: previousRow.venueId });
    return { previousRow, writtenRow: applyRowChanges(previousRow, columns, now) };
  });

  return {
    createdArtists: artists.createdRows,
    createdVenues: venues.createdRows,
    createdEvents,
    extendedEvents,
  };
}
