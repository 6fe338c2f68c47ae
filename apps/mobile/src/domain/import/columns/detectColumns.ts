import { isDateText } from '../dates/dateParsing';
import { hasArtistColumn, type ColumnField, type ColumnMapping } from '../importOptions';
import { getMatchRatio } from '../lookups';
import { parseAnswer, parseRole } from '../rows/keywords';
import { isRatingText } from '../rows/ratings';
import { findCountryCode } from '../venues/countryNames';
import { getHeaderMeaning } from './headerNames';
import type { TableColumn } from './tableColumns';

type TextPredicate = (text: string) => boolean;

const REPEATABLE_FIELDS: ColumnField[] = [
  'artist',
  'support',
  'lineup',
  'note',
  'companions',
  'setlist',
  'song',
];
const NAME_FIELDS: ColumnField[] = ['artist', 'support', 'lineup', 'venue', 'city', 'country', 'song'];

function isMostly(column: TableColumn, predicate: TextPredicate): boolean {
  return getMatchRatio(column.examples, predicate) > 0.5;
}

function isInteger(text: string): boolean {
  return /^#?\d+\.?$/.test(text);
}

/** Returns null if the header is unknown, or if its meaning depends on the other columns. */
function getFieldFromHeader(column: TableColumn): ColumnField | null {
  const meaning = getHeaderMeaning(column.name);
  if (!meaning || meaning === 'location' || meaning === 'subject') return null;
  // A country column has no examples if all its values are NA, the code of Namibia.
  if (column.examples.length === 0) return meaning === 'country' ? meaning : null;

  // "Band #" and "Bands seen" can be counters, whereas a lone 311 is a name.
  const isCounter =
    isMostly(column, isInteger) &&
    (column.name.includes('#') || column.examples.some((text) => text.length === 1));
  if (isCounter && NAME_FIELDS.includes(meaning)) return null;
  if (meaning === 'setlist' && isMostly(column, (text) => isInteger(text) || /^https?:/.test(text)))
    return null;
  // "Festival?" and "Headliner?" can hold yes or no, whereas one band is called Yes.
  const answers = new Set(column.examples.map(parseAnswer));
  const isYesNoColumn = !answers.has(undefined) && (answers.has('no') || meaning === 'title');
  if (isYesNoColumn && meaning !== 'cancelled' && meaning !== 'country' && meaning !== 'rating') return null;
  // "Day" can also hold weekdays or whole dates.
  if (meaning === 'day' && !isMostly(column, (text) => /^\d{1,2}\D*$/.test(text))) return null;
  // In German, French and Spanish, "Note" or "Nota" can be a grade.
  if (/^not[ea]$/i.test(column.name) && column.examples.every(isRatingText)) return 'rating';
  return meaning;
}

/** Returns the fields that fit the column's content, best first. */
function listFieldsFromContent(
  column: TableColumn,
  mapping: ColumnMapping,
  isCityText: TextPredicate,
): ColumnField[] {
  const meaning = getHeaderMeaning(column.name);
  const hasDateParts = mapping.includes('year') && mapping.includes('month');
  if (isMostly(column, isDateText)) return hasDateParts ? [] : ['date'];
  if (column.examples.length === 0 || isMostly(column, isInteger)) return [];
  if (meaning === 'subject') return [hasArtistColumn(mapping) ? 'title' : 'artist'];

  const isCountryColumn = isMostly(column, (text) => text.length > 3 && findCountryCode(text) !== null);
  if (meaning === 'location') {
    if (isCountryColumn) return ['country'];
    return isMostly(column, isCityText) ? ['city', 'venue'] : ['venue', 'city'];
  }
  if (column.examples.every((text) => parseRole(text) !== undefined)) return ['role'];
  // Beside known headers, an unknown one such as "Band's home town" need not describe the venue.
  if (hasArtistColumn(mapping)) return [];
  if (isCountryColumn) return ['country'];
  return isMostly(column, isCityText) ? ['city'] : [];
}

/** Maps columns by header, then the remaining ones by content. */
export function detectColumnMapping(
  columns: readonly TableColumn[],
  isCityText: TextPredicate,
): ColumnMapping {
  const mapping: (ColumnField | null)[] = [];
  for (const field of columns.map(getFieldFromHeader)) {
    const isAvailable = field !== null && (REPEATABLE_FIELDS.includes(field) || !mapping.includes(field));
    mapping.push(isAvailable ? field : null);
  }
  for (const [index, column] of columns.entries()) {
    mapping[index] ??=
      listFieldsFromContent(column, mapping, isCityText).find((field) => !mapping.includes(field)) ?? null;
  }
  return mapping;
}
