import {
  listEventIdsWithManualPhotos,
  listLiveEventRows,
  listUnusedArtists,
  listUnusedVenues,
} from '../../database/import/importRepository';
import type { EventRow } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import { indexById } from '../../domain/collections';
import type { SyncedRow } from '../../domain/sync/rowResolution';
import type { WriteContext } from '../serviceContext';
import type { ImportReceipt } from './importReceipt';
import { createScheduler } from './scheduler';
import { writeRows } from './writeRows';

export interface UndoImportResult {
  deletedEventCount: number;
  revertedEventCount: number;
  /** Imported events that stay because the user has edited them or added photos. */
  keptEventCount: number;
}

const EXTENDED_COLUMNS = [
  'artistIds',
  'endDate',
  'title',
  'tourName',
  'note',
  'rating',
  'companions',
  'setlist',
] as const;

function listIds(rows: readonly SyncedRow[]): string[] {
  return rows.map((row) => row.id);
}

function filterUnedited<Row extends SyncedRow>(
  currentRows: readonly Row[],
  writtenRows: readonly Row[],
): Row[] {
  const writtenRowsById = indexById(writtenRows);
  return currentRows.filter((row) => row.updatedAt === writtenRowsById.get(row.id)?.updatedAt);
}

/** The previous value of each column that the import changed and that has not changed since. */
function getRevertedColumns(
  currentRow: EventRow,
  { previousRow, writtenRow }: ImportReceipt['extendedEvents'][number],
): Partial<EventRow> {
  const columns = EXTENDED_COLUMNS.filter(
    (column) => writtenRow[column] !== previousRow[column] && currentRow[column] === writtenRow[column],
  );
  return Object.fromEntries(columns.map((column) => [column, previousRow[column]]));
}

/** Reverts an import in one transaction, except for what was edited since. Deletes are soft, so they sync. */
export function undoImport(
  { database, clock }: WriteContext,
  receipt: ImportReceipt,
): Promise<UndoImportResult> {
  const now = clock.getNow().toISOString();
  const scheduler = createScheduler();
  const markDeleted = <Row extends SyncedRow>(rows: Row[]): Promise<Row[]> =>
    scheduler.mapItems(rows, (row) => applyRowChanges(row, { deleted: 1 } as Partial<Row>, now));

  return database.transaction().execute(async (transaction) => {
    const { createdArtists, createdVenues, createdEvents, extendedEvents } = receipt;
    const liveEvents = await listLiveEventRows(transaction, listIds(createdEvents));
    const idsWithPhotos = new Set(await listEventIdsWithManualPhotos(transaction));
    const deletedEvents = await markDeleted(
      filterUnedited(liveEvents, createdEvents).filter((row) => !idsWithPhotos.has(row.id)),
    );

    const extendedIds = extendedEvents.map((extension) => extension.writtenRow.id);
    const currentRowsById = indexById(await listLiveEventRows(transaction, extendedIds));
    const revertedEvents = extendedEvents.flatMap((extension) => {
      const currentRow = currentRowsById.get(extension.writtenRow.id);
      if (!currentRow) return [];
      const columns = getRevertedColumns(currentRow, extension);
      return Object.keys(columns).length > 0 ? applyRowChanges(currentRow, columns, now) : [];
    });
    await writeRows(
      transaction,
      { artists: [], venues: [], events: [...deletedEvents, ...revertedEvents] },
      scheduler,
    );

    const unusedArtists = await listUnusedArtists(transaction, listIds(createdArtists));
    const unusedVenues = await listUnusedVenues(transaction, listIds(createdVenues));
    const artists = await markDeleted(filterUnedited(unusedArtists, createdArtists));
    const venues = await markDeleted(filterUnedited(unusedVenues, createdVenues));
    await writeRows(transaction, { artists, venues, events: [] }, scheduler);

    return {
      deletedEventCount: deletedEvents.length,
      revertedEventCount: revertedEvents.length,
      keptEventCount: liveEvents.length - deletedEvents.length,
    };
  });
}
