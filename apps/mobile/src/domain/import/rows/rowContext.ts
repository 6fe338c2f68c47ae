import { groupByKey, memoizeByIdentity } from '../../collections';
import type { IsoDate } from '../../records';
import { listColumnNames, listExamples } from '../columns/tableColumns';
import { parseDateText, type ParsedDate } from '../dates/dateParsing';
import { hasArtistColumn, type ColumnField, type ImportOptions } from '../importOptions';
import { memoizeByText } from '../lookups';
import { isPlaceholder } from '../table/cells';
import { listDataRows, type ImportTable, type TableRow } from '../table/importTable';
import { inferRatingScale } from './ratings';

/** Everything that reading a row needs besides the row, derived once per plan. */
export interface RowContext {
  rows: TableRow[];
  options: ImportOptions;
  today: IsoDate;
  isOwnExport: boolean;
  columnNames: string[];
  /** Content beyond this many cells indicates an unquoted delimiter. */
  maxCellCount: number;
  defaultArtistNames: string[];
  ratingScale: number;
  parseDate: (text: string) => ParsedDate;
  /** The cells of the columns that map to `field`, without blanks and placeholders. */
  listCells: (row: TableRow, field: ColumnField) => readonly string[];
  /** The first of `listCells`, or an empty string. */
  getCell: (row: TableRow, field: ColumnField) => string;
  getColumnName: (field: ColumnField) => string;
}

const NO_CELLS: readonly string[] = [];
const RATING_SAMPLE_SIZE = 1000;

/** The cache outlives a plan, so changing an option does not parse the dates again. */
const getDateParser = memoizeByIdentity<ImportTable, RowContext['parseDate']>(() =>
  memoizeByText(parseDateText),
);

export function createRowContext(table: ImportTable, options: ImportOptions, today: IsoDate): RowContext {
  const { columnMapping, hasHeader } = options;
  const { isOwnExport } = table;
  const rows = listDataRows(table, hasHeader);
  const columnNames = listColumnNames(table, hasHeader);
  const indexesByField = groupByKey([...columnMapping.keys()], (index) => columnMapping[index]);
  const hasCountryCodes = indexesByField
    .get('country')
    ?.some((index) => listExamples(rows, index).every((text) => text.length === 2));

  function hasValue(cell: string, field: ColumnField): boolean {
    if (cell === 'NA' && field === 'country' && hasCountryCodes) return true;
    return cell !== '' && (isOwnExport || !isPlaceholder(cell));
  }

  function listCells(row: TableRow, field: ColumnField): readonly string[] {
    const cells = indexesByField.get(field)?.map((index) => row.cells[index] ?? '');
    return cells?.filter((cell) => hasValue(cell, field)) ?? NO_CELLS;
  }

  function getCell(row: TableRow, field: ColumnField): string {
    const index = indexesByField.get(field)?.find((index) => hasValue(row.cells[index] ?? '', field));
    return index === undefined ? '' : (row.cells[index] ?? '');
  }

  /** A row of totals has neither an artist nor a venue. */
  function listRatingCells(): string[] {
    if (!indexesByField.has('rating')) return [];
    return rows
      .filter((row) => getCell(row, 'rating') !== '')
      .slice(0, RATING_SAMPLE_SIZE)
      .filter((row) => getCell(row, 'artist') !== '' || getCell(row, 'venue') !== '')
      .map((row) => getCell(row, 'rating'));
  }

  return {
    rows,
    options,
    today,
    isOwnExport,
    columnNames,
    maxCellCount: hasHeader ? table.headerRow.cells.length : table.columnCount,
    defaultArtistNames: hasArtistColumn(columnMapping) ? [] : [options.artistName],
    ratingScale: inferRatingScale(listRatingCells()),
    parseDate: getDateParser(table),
    listCells,
    getCell,
    getColumnName: (field) => columnNames[columnMapping.indexOf(field)] ?? '',
  };
}
