import { cleanCell } from '../../domain/import/table/cells';
import { decodeFile } from '../../domain/import/table/decodeFile';
import {
  createRefusal,
  LEADING_ROW_COUNT,
  listDataRows,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  type ImportTable,
  type Refusal,
} from '../../domain/import/table/importTable';
import { parseRows } from '../../domain/import/table/parseRows';
import { buildTable, isOwnExportHeader, locateHeader } from '../../domain/import/table/tableLayout';
import { createScheduler } from './scheduler';

export type ReadImportFileResult = { status: 'read'; table: ImportTable } | Refusal;

/** Parsing stops here. The margin is for titles and the header, which do not count towards the limit. */
const MAX_PARSED_ROW_COUNT = MAX_ROW_COUNT + LEADING_ROW_COUNT + 1;

export async function readImportFile(bytes: Uint8Array): Promise<ReadImportFileResult> {
  const scheduler = createScheduler();
  const decoded = decodeFile(bytes);
  if (decoded.status === 'refused') return decoded;

  await scheduler.yieldIfDue();
  const rows = parseRows(decoded.text, MAX_PARSED_ROW_COUNT);
  if (rows.length === 0) return createRefusal('empty');
  if (rows.length === MAX_PARSED_ROW_COUNT) return createRefusal('tooManyRows');
  for (const { cells } of rows) {
    // Spreadsheets can pad each row with thousands of empty cells.
    const excessCells = cells.splice(MAX_COLUMN_COUNT);
    if (excessCells.some(Boolean)) return createRefusal('tooManyColumns');
    if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) return createRefusal('cellTooLong');
  }

  await scheduler.yieldIfDue();
  const headerLocation = locateHeader(rows);
  const isOwnExport = isOwnExportHeader(rows[headerLocation.headerIndex]?.cells ?? []);
  const cleanRows = await scheduler.mapItems(rows, ({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map((cell) => cleanCell(cell, isOwnExport)),
  }));
  const table = buildTable(cleanRows, headerLocation, isOwnExport);

  const rowCount = listDataRows(table, table.isHeaderDetected).length;
  if (rowCount === 0) return createRefusal('headerOnly');
  return rowCount > MAX_ROW_COUNT ? createRefusal('tooManyRows') : { status: 'read', table };
}
