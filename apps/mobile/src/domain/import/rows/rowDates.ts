import { getDatePrecision, getFirstDay, getYear } from '../../dates';
import type { EventDate, IsoDate } from '../../records';
import { createDateExample } from '../dates/dateOrder';
import { expandYear, resolvePeriod, type EventPeriod } from '../dates/dateResolution';
import type { DateOrder } from '../importOptions';
import type { DateExample, RejectionReason } from '../importPlan';
import type { TableRow } from '../table/importTable';
import type { RowContext } from './rowContext';

/** Every day of the calendar exists in this year. */
const LEAP_YEAR = 2000;
/** Spreadsheets may format a year as a number: "2,016" or "2016.0". */
const YEAR_PATTERN = /^['’]?(\d\d|\d[,. ]?\d{3})(?:[.,]0+)?$/;

function readYearColumn(row: TableRow, { getCell, today }: RowContext): number | undefined {
  const digits = YEAR_PATTERN.exec(getCell(row, 'year'))?.[1]?.replace(/\D/, '');
  return digits === undefined ? undefined : expandYear(Number(digits), today);
}

/** The date cell, or the year, month and day cells joined in that order. */
function getDateText(row: TableRow, context: RowContext): string {
  const { getCell } = context;
  const dateCell = getCell(row, 'date');
  const month = getCell(row, 'month');
  const isDayOfMonth = month !== '' && /^\d\d?(st|nd|rd|th|\.)?$/.test(dateCell);
  if (dateCell !== '' && !isDayOfMonth) return dateCell;

  const year = readYearColumn(row, context) ?? row.sectionYear ?? getCell(row, 'year');
  const day = month === '' ? '' : dateCell || getCell(row, 'day');
  return [year, month, day].filter(Boolean).join('-');
}

function createRowExample(text: string, row: TableRow, context: RowContext): DateExample {
  const defaultYear = readYearColumn(row, context) ?? row.sectionYear;
  return createDateExample(text, context.parseDate(text), defaultYear, context.today);
}

function getDateExample(row: TableRow, context: RowContext): DateExample {
  return createRowExample(getDateText(row, context), row, context);
}

/** Returns the row's dates whose meaning depends on the date order. */
export function listOrderDependentDates(row: TableRow, context: RowContext): DateExample[] {
  return [getDateText(row, context), context.getCell(row, 'endDate')]
    .filter((text) => {
      const { dmy, mdy } = context.parseDate(text);
      // A range is built per order, so it has distinct objects even where the parts are equal.
      return dmy?.end ? JSON.stringify(dmy) !== JSON.stringify(mdy) : dmy !== mdy;
    })
    .map((text) => createRowExample(text, row, context));
}

export function readPeriod(
  row: TableRow,
  context: RowContext,
  dateOrder: DateOrder,
): EventPeriod | RejectionReason {
  const { parseDate, today } = context;
  const text = getDateText(row, context);
  if (text === '') return { cause: 'missingDate' };

  const year = readYearColumn(row, context);
  const statedPeriod = parseDate(text)[dateOrder];
  const period = resolvePeriod(statedPeriod, year ?? row.sectionYear, today);
  if (!period) {
    if (resolvePeriod(statedPeriod, LEAP_YEAR, today)) return { cause: 'missingYear', text };
    const fitsOtherOrder = getDateExample(row, context).choices.some((choice) => choice.dateOrder !== 'ymd');
    return { cause: fitsOtherOrder ? 'otherDateOrder' : 'invalidDate', text };
  }
  if (year !== undefined && year !== getYear(period.date)) return { cause: 'conflictingYear', text, year };

  const isFuturePartial = getDatePrecision(period.date) !== 'day' && getFirstDay(period.date) > today;
  return isFuturePartial ? { cause: 'futurePartialDate', text } : period;
}

/** Returns null unless `text` and `startDate` are full dates in chronological order. */
export function parseEndDate(
  text: string,
  startDate: EventDate,
  context: RowContext,
  dateOrder: DateOrder,
): IsoDate | null {
  const endDate = resolvePeriod(context.parseDate(text)[dateOrder], getYear(startDate), context.today)?.date;
  if (endDate === undefined || endDate < startDate) return null;
  return getDatePrecision(startDate) === 'day' && getDatePrecision(endDate) === 'day' ? endDate : null;
}
