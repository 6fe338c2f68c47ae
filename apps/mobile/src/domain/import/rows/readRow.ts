import { normalizeEventFields } from '../../events/eventFields';
import type { EventFields } from '../../records';
import { deduplicateNames } from '../../text';
import type { ColumnField, DateOrder } from '../importOptions';
import type { RejectionReason } from '../importPlan';
import { isPlaceholder } from '../table/cells';
import type { TableRow } from '../table/importTable';
import type { VenueCells } from '../venues/venueQueries';
import { readArtistNames } from './artistNames';
import { readOptionalValues } from './optionalValues';
import type { RowContext } from './rowContext';
import { readPeriod } from './rowDates';

export interface RowValues {
  rowNumber: number;
  /** `date` is empty if it was unreadable. */
  fields: EventFields;
  artistNames: string[];
  venueCells: VenueCells;
  rejectionReason: RejectionReason | null;
}

function listUnmappedLines(row: TableRow, { options, columnNames }: RowContext): string[] {
  return columnNames.flatMap((name, index) => {
    const cell = row.cells[index];
    return options.columnMapping[index] || !cell || isPlaceholder(cell) ? [] : `${name}: ${cell}`;
  });
}

function hasExtraCells(row: TableRow, context: RowContext): boolean {
  return row.cells
    .slice(context.maxCellCount)
    .some((cell, index) => cell !== '' && !context.options.columnMapping[context.maxCellCount + index]);
}

function buildNote(row: TableRow, context: RowContext, lossyFields: readonly ColumnField[]): string {
  const keepsUnmappedCells = context.options.keepsUnmappedColumns || hasExtraCells(row, context);
  return [
    ...context.listCells(row, 'note'),
    ...lossyFields.map((field) => `${context.getColumnName(field)}: ${context.getCell(row, field)}`),
    ...(keepsUnmappedCells ? listUnmappedLines(row, context) : []),
  ].join('\n');
}

export function readRow(row: TableRow, context: RowContext, dateOrder: DateOrder): RowValues {
  const { getCell, listCells } = context;
  const joinCells = (field: ColumnField): string => listCells(row, field).join(', ');
  const periodResult = readPeriod(row, context, dateOrder);
  const period = 'cause' in periodResult ? null : periodResult;
  const { role, rating, cancelled, endDate, position, lossyFields } = readOptionalValues(
    row,
    context,
    period,
    dateOrder,
  );
  const artistNames = deduplicateNames(readArtistNames(row, context));

  function findRejectionReason(): RejectionReason | null {
    if (hasExtraCells(row, context)) return { cause: 'extraCells' };
    if ('cause' in periodResult) return periodResult;
    return artistNames.length === 0 ? { cause: 'missingArtist' } : null;
  }

  return {
    rowNumber: row.rowNumber,
    fields: normalizeEventFields({
      date: period?.date ?? '',
      endDate,
      role,
      rating,
      cancelled,
      title: joinCells('title'),
      tourName: joinCells('tourName'),
      companions: joinCells('companions'),
      setlist: [...listCells(row, 'setlist'), ...listCells(row, 'song')].join('\n'),
      note: buildNote(row, context, lossyFields),
    }),
    artistNames,
    venueCells: {
      name: joinCells('venue'),
      city: joinCells('city'),
      region: getCell(row, 'region'),
      country: getCell(row, 'country'),
      position,
      isLiteral: context.isOwnExport,
    },
    rejectionReason: findRejectionReason(),
  };
}
