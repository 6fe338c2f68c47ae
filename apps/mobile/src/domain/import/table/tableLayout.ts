import { EXPORT_HEADERS } from '../../csv/eventCsv';
import { countKnownHeaders } from '../columns/headerNames';
import { isDateText } from '../dates/dateParsing';
import { expandDittoMarks } from './cells';
import { LEADING_ROW_COUNT, type ImportTable, type TableRow } from './importTable';

const YEAR_HEADING_PATTERN = /^[\s\-=*#]*((?:19|20)\d\d)[\s\-=*#:]*$/;
/** A date, an artist and a venue. */
const TYPICAL_CELL_COUNT = 3;

export interface HeaderLocation {
  headerIndex: number;
  isHeaderDetected: boolean;
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter((cell) => cell.trim() !== '').length;
}

function isEventRow(row: TableRow, tableWidth: number): boolean {
  return countFilledCells(row) >= Math.min(TYPICAL_CELL_COUNT, tableWidth) && row.cells.some(isDateText);
}

/** Finds the row with the most known headers, else a row of unknown headers directly above the first event. */
export function locateHeader(rows: readonly TableRow[]): HeaderLocation {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const headerCounts = leadingRows.map((row) =>
    row.cells.some((cell) => isDateText(cell) || YEAR_HEADING_PATTERN.test(cell))
      ? 0
      : countKnownHeaders(row.cells),
  );
  const maxHeaderCount = Math.max(...headerCounts);
  const cellCounts = leadingRows.map(countFilledCells);
  const tableWidth = Math.max(...cellCounts);
  const minCellCount = Math.min(2, tableWidth);
  if (maxHeaderCount >= minCellCount) {
    return { headerIndex: headerCounts.indexOf(maxHeaderCount), isHeaderDetected: true };
  }

  const precedingIndex = leadingRows.findIndex((row) => isEventRow(row, tableWidth)) - 1;
  const hasDigits = leadingRows[precedingIndex]?.cells.some((cell) => /\d\d/.test(cell));
  if (cellCounts[precedingIndex] === tableWidth && !hasDigits) {
    return { headerIndex: precedingIndex, isHeaderDetected: true };
  }
  return { headerIndex: cellCounts.findIndex((count) => count >= minCellCount), isHeaderDetected: false };
}

export function isOwnExportHeader(cells: readonly string[]): boolean {
  const headers = cells.map((cell) => cell.trim().toLowerCase());
  return EXPORT_HEADERS.every((header) => headers.includes(header));
}

function parseYearHeading(row: TableRow): number | undefined {
  const filledCells = row.cells.filter(Boolean);
  const match = filledCells.length === 1 ? YEAR_HEADING_PATTERN.exec(filledCells.join('')) : null;
  return match ? Number(match[1]) : undefined;
}

/** The index of the last column with content, plus one. */
function countColumns(rows: readonly TableRow[]): number {
  let columnCount = 0;
  for (const { cells } of rows) {
    for (let index = columnCount; index < cells.length; index++) {
      if (cells[index] !== '') columnCount = index + 1;
    }
  }
  return columnCount;
}

/** Drops titles, year headings and repeated headers. An event above the header stays. */
export function buildTable(
  cleanRows: readonly TableRow[],
  { headerIndex, isHeaderDetected }: HeaderLocation,
  isOwnExport: boolean,
): ImportTable {
  const headerRow = cleanRows[headerIndex];
  if (!headerRow) throw new Error(`No row at headerIndex=${headerIndex}`);
  const isRepeatedHeader = (row: TableRow): boolean =>
    isHeaderDetected && headerRow.cells.every((header, index) => header === (row.cells[index] ?? ''));

  const rows: TableRow[] = [];
  let sectionYear: number | undefined;
  for (const [index, row] of cleanRows.entries()) {
    const headingYear = headerRow.cells.length > 1 ? parseYearHeading(row) : undefined;
    sectionYear = headingYear ?? sectionYear;
    const isTitle =
      headingYear !== undefined || (index < headerIndex && !isEventRow(row, countFilledCells(headerRow)));
    if (row !== headerRow && (isTitle || isRepeatedHeader(row))) continue;

    const cells = isOwnExport ? row.cells : expandDittoMarks(row.cells, rows.at(-1)?.cells ?? []);
    rows.push({ rowNumber: row.rowNumber, cells, sectionYear });
  }
  return { headerRow, isHeaderDetected, rows, columnCount: countColumns(rows), isOwnExport };
}
