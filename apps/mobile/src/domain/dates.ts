import type { EventDate, IsoDate, IsoDateTime } from './records';

export type DatePrecision = 'day' | 'month' | 'year';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function getDatePrecision(date: EventDate): DatePrecision {
  if (date.length === 'YYYY'.length) return 'year';
  return date.length === 'YYYY-MM'.length ? 'month' : 'day';
}

export function getYear(date: EventDate): number {
  return Number(date.slice(0, 4));
}

/** A part that `date` does not state is 1. */
export function getDateParts(date: EventDate): DateParts {
  return { year: getYear(date), month: Number(date.slice(5, 7) || 1), day: Number(date.slice(8, 10) || 1) };
}

export function buildEventDate(year: number, month?: number, day?: number): EventDate {
  return [year, month, day]
    .filter((part) => part !== undefined)
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function getFirstDay(date: EventDate): IsoDate {
  return date.padEnd('YYYY-MM-DD'.length, '-01');
}

/** The calendar day of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return buildEventDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Noon in the device's time zone, which exists on every day, unlike midnight. */
export function getLocalNoon(date: IsoDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function getUtcMidnight(date: EventDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(Date.UTC(year, month - 1, day));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(getUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (getUtcMidnight(endDate).getTime() - getUtcMidnight(startDate).getTime()) / DAY_MS;
}

/** An edit is newer than the version it replaces, also when the device clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: IsoDateTime, now: IsoDateTime): IsoDateTime {
  return now > previousUpdatedAt ? now : new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}
