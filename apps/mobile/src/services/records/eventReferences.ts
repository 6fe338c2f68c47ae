import type { EventRow } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';

/** The outcome of deleting an artist or a venue. */
export type DeleteResult = { status: 'deleted' } | { status: 'referenced'; eventCount: number };

export function countLiveEvents(eventRows: readonly EventRow[]): number {
  return eventRows.filter((row) => row.deleted === 0).length;
}

/**
 * Advances `updatedAt` by only 1 ms, so that another device's edit or deletion of the event takes precedence,
 * and a deleted event's retention period does not restart.
 */
export function changeEventReferences(
  eventRow: EventRow,
  references: Partial<Pick<EventRow, 'artistIds' | 'venueId'>>,
): EventRow {
  return applyRowChanges(eventRow, references, eventRow.updatedAt);
}
