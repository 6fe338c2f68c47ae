import type { EventRole } from '../records';

/** What a column can hold, in the order that a picker lists them. */
export const COLUMN_FIELDS = [
  'date',
  'artist',
  'support',
  'lineup',
  'venue',
  'city',
  'region',
  'country',
  'tourName',
  'title',
  'note',
  'role',
  'rating',
  'companions',
  'setlist',
  'song',
  'status',
  'cancelled',
  'endDate',
  'year',
  'month',
  'day',
  'lat',
  'lng',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** One entry per column. Null leaves the column unmapped. Several columns may share a field. */
export type ColumnMapping = readonly (ColumnField | null)[];

/** `ymd` applies only to dates with a two-digit year, such as 19-04-03. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const ARTIST_SEPARATORS = [
  'automatic',
  'comma',
  'semicolon',
  'slash',
  'plus',
  'ampersand',
  'pipe',
  'none',
] as const;

export type ArtistSeparator = (typeof ARTIST_SEPARATORS)[number];

export interface ImportOptions {
  hasHeader: boolean;
  columnMapping: ColumnMapping;
  /** Null infers the order from the values. */
  dateOrder: DateOrder | null;
  /** The headliner of every row if no column holds artists. */
  artistName: string;
  /** The role of rows that state none. Null follows the mapping: see `getDefaultRole`. */
  defaultRole: EventRole | null;
  artistSeparator: ArtistSeparator;
  /** Appends the cells of unmapped columns to the note, as "Header: value" lines. */
  keepsUnmappedColumns: boolean;
}

export function hasArtistColumn(columnMapping: ColumnMapping): boolean {
  return columnMapping.includes('artist') || columnMapping.includes('lineup');
}

/** A file without artists is a band's list of its own shows. */
export function getDefaultRole(options: ImportOptions): EventRole {
  return options.defaultRole ?? (hasArtistColumn(options.columnMapping) ? 'attended' : 'played');
}

export function setColumnField(
  options: ImportOptions,
  columnIndex: number,
  field: ColumnField | null,
): ImportOptions {
  const columnMapping = options.columnMapping.map((current, index) =>
    index === columnIndex ? field : current,
  );
  return { ...options, columnMapping };
}
