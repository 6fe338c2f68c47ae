import type { EventRow } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import type { IsoDateTime } from '../../domain/records';

/** The outcome of deleting an artist or a venue. */
export type DeleteResult = { status: 'deleted' } | { status: 'referenced'; eventCount: number };

export function countLiveEvents(eventRows: readonly EventRow[]): number {
  return eventRows.filter((row) => row.deleted === 0).length;
}

/** The `updatedAt` of a deleted event starts its retention period, so it advances by only 1 ms. */
export function changeEventReferences(
  eventRow: EventRow,
  references: Partial<Pick<EventRow, 'artistIds' | 'venueId'>>,
  now: IsoDateTime,
): EventRow {
  return applyRowChanges(eventRow, references, eventRow.deleted ? eventRow.updatedAt : now);
}
