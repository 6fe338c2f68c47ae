import { EXPORT_HEADERS } from '../../csv/eventCsv';
import { type ColumnField, type ImportOptions } from '../importOptions';
import type { ImportTable } from '../table/importTable';
import { detectColumnMapping } from './detectColumns';
import { getHeaderMeaning } from './headerNames';
import type { TableColumn } from './tableColumns';

/** Headers of the template in which artists list their own shows for Bandsintown. */
const BANDSINTOWN_HEADER_PATTERN = /^(start date\*|do not announce|event display format)/i;

const FIELDS_BY_EXPORT_HEADER = new Map(
  EXPORT_HEADERS.map((header) => [header, getHeaderMeaning(header) as ColumnField]),
);

export function detectOptions(
  table: ImportTable,
  columns: readonly TableColumn[],
  isCityText: (text: string) => boolean,
): ImportOptions {
  const isArtistTemplate = columns.some((column) => BANDSINTOWN_HEADER_PATTERN.test(column.name));
  const detectedMapping = table.isOwnExport
    ? columns.map((column) => FIELDS_BY_EXPORT_HEADER.get(column.name.toLowerCase()) ?? null)
    : detectColumnMapping(columns, isCityText);
  // The template's line-up lists only the other artists.
  const columnMapping = detectedMapping.map((field) =>
    isArtistTemplate && field === 'lineup' ? 'support' : field,
  );

  return {
    hasHeader: table.isHeaderDetected,
    columnMapping,
    dateOrder: null,
    artistName: '',
    defaultRole: isArtistTemplate ? 'played' : null,
    artistSeparator: 'automatic',
    keepsUnmappedColumns: false,
  };
}
