export const MAX_FILE_SIZE_MB = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 250;
export const MAX_CELL_LENGTH = 50_000;
/** The number of leading rows that are searched for the header and the delimiter. */
export const LEADING_ROW_COUNT = 30;

export type RefusalCause =
  | 'empty'
  | 'headerOnly'
  | 'workbook'
  | 'encoding'
  | 'otherFormat'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'cellTooLong';

export interface Refusal {
  status: 'refused';
  cause: RefusalCause;
}

export interface TableRow {
  /** As a spreadsheet shows it: empty rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
  /** The year of the nearest heading above, such as a row that holds only "2019". */
  sectionYear?: number;
}

/** Immutable, because planning caches by its identity. */
export interface ImportTable {
  /** The header, or the first data row of a file without one. */
  headerRow: TableRow;
  isHeaderDetected: boolean;
  /** Includes `headerRow`. Excludes empty rows, titles, year headings and repeated headers. */
  rows: TableRow[];
  columnCount: number;
  /** The cells of this app's own export are taken literally. */
  isOwnExport: boolean;
}

export function createRefusal(cause: RefusalCause): Refusal {
  return { status: 'refused', cause };
}

export function listDataRows(table: ImportTable, hasHeader: boolean): TableRow[] {
  return hasHeader ? table.rows.filter((row) => row.rowNumber !== table.headerRow.rowNumber) : table.rows;
}
