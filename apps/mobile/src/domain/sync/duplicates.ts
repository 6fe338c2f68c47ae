import { compareStrings, groupByKey } from '../collections';
import type { SyncState } from '../records';
import type { RowVersion } from './rowResolution';

const CANONICAL_RANKS: Record<SyncState, number> = { synced: 0, conflict: 0, pending: 1, local: 2 };

export interface DuplicateGroup<Row> {
  canonicalRow: Row;
  duplicateRows: Row[];
}

function compareCanonicalFirst(first: RowVersion, second: RowVersion): number {
  return (
    CANONICAL_RANKS[first.syncState] - CANONICAL_RANKS[second.syncState] ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Groups the rows that share a key and satisfy `areDuplicates`. The canonical row is one without pending
 * changes, else one that was synced before, else the one with the lowest id.
 */
export function findDuplicateGroups<Row extends RowVersion>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
  areDuplicates: (first: Row, second: Row) => boolean = () => true,
): DuplicateGroup<Row>[] {
  return [...groupByKey(rows, getKey).values()].flatMap((candidateRows) => {
    const groups: DuplicateGroup<Row>[] = [];
    for (const row of candidateRows.sort(compareCanonicalFirst)) {
      const group = groups.find(({ canonicalRow }) => areDuplicates(canonicalRow, row));
      if (group) group.duplicateRows.push(row);
      else groups.push({ canonicalRow: row, duplicateRows: [] });
    }
    return groups.filter((group) => group.duplicateRows.length > 0);
  });
}
