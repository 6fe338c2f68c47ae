import { getDatePrecision, getUtcMidnight } from './dates';
import type { EventDate } from './records';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDay: { weekday: 'short', day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** A partial date shows only the parts that it states. */
  formatDate: (date: EventDate, style: 'full' | 'long' | 'medium' | 'weekdayAndDay') => string;
  /** `month` is 1 to 12. */
  formatMonth: (month: number, style: 'month' | 'shortMonth' | 'narrowMonth') => string;
  /** `weekday` is 0 (Sunday) to 6. */
  formatWeekday: (weekday: number, style: 'weekday' | 'shortWeekday') => string;
  /** The time of day in the device's time zone. */
  formatTime: (instant: Date) => string;
  formatNumber: (value: number) => string;
  /** "1 concert", "1,200 concerts". */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

export function createFormatter(locale: string): Formatter {
  // Constructing an Intl formatter costs far more than using one.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormat = new Intl.NumberFormat(locale);

  function formatUtcDate(utcDate: Date | number, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return dateFormats[style].format(utcDate);
  }

  return {
    formatDate(date, style) {
      const precision = getDatePrecision(date);
      if (precision === 'year') return date;
      return formatUtcDate(getUtcMidnight(date), precision === 'month' ? 'monthAndYear' : style);
    },
    formatMonth: (month, style) => formatUtcDate(Date.UTC(2023, month - 1), style),
    // 2023-01-01 is a Sunday.
    formatWeekday: (weekday, style) => formatUtcDate(Date.UTC(2023, 0, 1 + weekday), style),
    formatTime: (instant) => instant.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
    formatNumber: (value) => numberFormat.format(value),
    formatCount: (count, singular, plural) =>
      `${numberFormat.format(count)} ${pluralizeNoun(count, singular, plural)}`,
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1st", "12th", "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return `${value}${suffix}`;
}
