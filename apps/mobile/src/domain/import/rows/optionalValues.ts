import type { EventFields } from '../../records';
import { getSearchTokens } from '../../search';
import { parseDegrees, type Coordinates } from '../../venues/coordinates';
import type { EventPeriod } from '../dates/dateResolution';
import { getDefaultRole, type ColumnField, type DateOrder } from '../importOptions';
import type { TableRow } from '../table/importTable';
import { parseAnswer, parseRole, parseStatus } from './keywords';
import { parseRating } from './ratings';
import type { RowContext } from './rowContext';
import { parseEndDate } from './rowDates';

export interface OptionalValues extends Pick<EventFields, 'role' | 'rating' | 'cancelled' | 'endDate'> {
  position: Coordinates | null;
  /** Fields whose cell was unreadable or says more than the value. The note keeps their text. */
  lossyFields: ColumnField[];
}

/** "Cancelled (illness)" and "Postponed" both mean that nothing took place on the date. */
function startsWithCancellation(text: string): boolean {
  const status = text === '' ? undefined : parseStatus(getSearchTokens(text)[0] ?? '');
  return status === 'cancelled' || status === 'postponed';
}

/** Reads the values that need parsing but never reject a row. */
export function readOptionalValues(
  row: TableRow,
  context: RowContext,
  period: EventPeriod | null,
  dateOrder: DateOrder,
): OptionalValues {
  const { getCell, options, ratingScale } = context;
  const lossyFields: ColumnField[] = [];

  function parseCell<Value>(
    field: ColumnField,
    parseText: (text: string) => Value | null | undefined,
  ): Value | null {
    const text = getCell(row, field);
    if (text === '') return null;
    const value = parseText(text.normalize('NFKC')) ?? null;
    if (value === null) lossyFields.push(field);
    return value;
  }

  const role = parseCell('role', parseRole);
  const endDate = parseCell(
    'endDate',
    (text) => period && parseEndDate(text, period.date, context, dateOrder),
  );
  const lat = parseCell('lat', (text) => parseDegrees(text, 'lat'));
  const lng = parseCell('lng', (text) => parseDegrees(text, 'lng'));
  const rating = parseCell('rating', (text) => parseRating(text, ratingScale));
  if (rating && !rating.isExact) lossyFields.push('rating');
  if (parseCell('status', parseStatus) === 'postponed') lossyFields.push('status');
  const cancelledAnswer = parseCell('cancelled', (text) => parseAnswer(text) ?? parseStatus(text));
  // Exports write 0, 0 for a missing position.
  const hasPosition = lat !== null && lng !== null && (lat !== 0 || lng !== 0);

  return {
    role: role ?? getDefaultRole(options),
    rating: rating?.rating ?? null,
    cancelled:
      cancelledAnswer === 'yes' ||
      [getCell(row, 'status'), getCell(row, 'cancelled')].some(startsWithCancellation),
    endDate: endDate ?? period?.endDate ?? null,
    position: hasPosition ? { lat, lng } : null,
    lossyFields,
  };
}
