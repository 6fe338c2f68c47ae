import { upsertRows } from '../../database/bulkStatements';
import type { ArtistRow, Database, EventRow, VenueRow } from '../../database/schema';
import { splitIntoChunks } from '../../domain/collections';
import type { Scheduler } from './scheduler';

const ROWS_PER_STEP = 250;
const TABLE_NAMES = ['artists', 'venues', 'events'] as const;

/** Upserts in steps, yielding between them. Call it inside a transaction. */
export async function writeRows(
  database: Database,
  rowsByTable: { artists: ArtistRow[]; venues: VenueRow[]; events: EventRow[] },
  scheduler: Scheduler,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalRowCount = TABLE_NAMES.reduce((count, tableName) => count + rowsByTable[tableName].length, 0);
  let writtenRowCount = 0;
  for (const tableName of TABLE_NAMES) {
    for (const rows of splitIntoChunks<ArtistRow | VenueRow | EventRow>(
      rowsByTable[tableName],
      ROWS_PER_STEP,
    )) {
      await upsertRows(database, tableName, rows);
      writtenRowCount += rows.length;
      onProgress?.(writtenRowCount / totalRowCount);
      await scheduler.yieldIfDue();
    }
  }
}
