import { normalizeLine } from '../../text';
import { isPlaceholder } from '../table/cells';
import { listDataRows, type ImportTable, type TableRow } from '../table/importTable';

const MAX_EXAMPLE_COUNT = 40;
/** A column with fewer distinct values than that is not scanned to its end. */
const MAX_SCANNED_CELL_COUNT = 400;

export interface TableColumn {
  /** The header, or a label such as "Column 3". */
  name: string;
  /** The first distinct values. Empty only if the whole column is. */
  examples: string[];
}

export function listColumnNames(table: ImportTable, hasHeader: boolean): string[] {
  const headers = hasHeader ? table.headerRow.cells : [];
  return Array.from(
    { length: table.columnCount },
    (_, index) => normalizeLine(headers[index] ?? '') || `Column ${index + 1}`,
  );
}

export function listExamples(rows: readonly TableRow[], columnIndex: number): string[] {
  const examples = new Set<string>();
  let cellCount = 0;
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (!cell || isPlaceholder(cell)) continue;
    examples.add(cell);
    cellCount++;
    if (examples.size === MAX_EXAMPLE_COUNT || cellCount === MAX_SCANNED_CELL_COUNT) break;
  }
  return [...examples];
}

/** Returns one entry per index of `ImportOptions.columnMapping`. */
export function listColumns(table: ImportTable, hasHeader: boolean): TableColumn[] {
  const rows = listDataRows(table, hasHeader);
  return listColumnNames(table, hasHeader).map((name, index) => ({
    name,
    examples: listExamples(rows, index),
  }));
}
