import { addDays, type DateParts } from '../../dates';
import type { DateOrder } from '../importOptions';
import { removeTime, tokenizeDate, type DateToken } from './dateTokens';

/** The parts that a text states, unvalidated. `year` may have two digits. */
export interface StatedPeriod {
  start: Partial<DateParts>;
  end?: Partial<DateParts>;
}

/** Null under an order in which the text is no date. */
export type ParsedDate = Record<DateOrder, StatedPeriod | null>;

const MAX_DATE_LENGTH = 80;
const MAX_DAY = 31;
const SPREADSHEET_EPOCH = '1899-12-30';
const RANGE_SEPARATORS = /[-–—→&+]|\s(?:to|until|bis|au|al)\s/gi;
const UNPARSED_DATE: ParsedDate = { dmy: null, mdy: null, ymd: null };
const PART_NAMES = { y: 'year', m: 'month', d: 'day' } as const;

/** Maps a sequence of token types to the part that each token is. */
const LAYOUTS: Record<string, string | Partial<Record<DateOrder, string>>> = {
  Y: 'y',
  M: 'm',
  N: 'd',
  YN: 'ym',
  YM: 'ym',
  NY: 'my',
  MY: 'my',
  NM: 'dm',
  MN: 'md',
  NN: { dmy: 'dm', mdy: 'md' },
  YNN: 'ymd',
  YMN: 'ymd',
  YNM: 'ydm',
  NMY: 'dmy',
  NMN: 'dmy',
  MNY: 'mdy',
  MNN: 'mdy',
  NNY: { dmy: 'dmy', mdy: 'mdy' },
  NNN: { dmy: 'dmy', mdy: 'mdy', ymd: 'ymd' },
};

function assignParts(tokens: readonly DateToken[], layout: string | undefined): StatedPeriod | null {
  if (!layout) return null;
  const start: Partial<DateParts> = {};
  tokens.forEach((token, index) => {
    start[PART_NAMES[layout[index] as keyof typeof PART_NAMES]] = token.value;
  });
  return { start };
}

function parseSingleDate(text: string): ParsedDate {
  const tokens = tokenizeDate(text) ?? [];
  const types = tokens.map((token) => token.type).join('');
  const isMonthAndYear = (types === 'MN' || types === 'NN') && (tokens[1]?.value ?? 0) > MAX_DAY;
  const layout = isMonthAndYear ? 'my' : LAYOUTS[types];
  if (layout === undefined) return UNPARSED_DATE;
  if (typeof layout === 'string') {
    const period = assignParts(tokens, layout);
    return { dmy: period, mdy: period, ymd: period };
  }
  return {
    dmy: assignParts(tokens, layout.dmy),
    mdy: assignParts(tokens, layout.mdy),
    ymd: assignParts(tokens, layout.ymd),
  };
}

/** Each side takes the parts that it omits from the other, as in "14–16 Aug 2019". */
function joinRange(first: StatedPeriod | null, last: StatedPeriod | null): StatedPeriod | null {
  if (first?.start.day === undefined || last === null) return null;
  // In "Aug 14–16, 2019", the last side alone reads as a month and a year.
  const { year, month, day } = last.start;
  const lastParts = day === undefined ? { year, day: month } : last.start;
  const start = { ...lastParts, ...first.start };
  const end = { ...first.start, ...lastParts };
  return start.month === undefined || end.day === undefined ? null : { start, end };
}

function parseRange(text: string): ParsedDate {
  // The middle separator divides both "14-16 Aug 2019" and "2019-08-14 - 2019-08-16".
  const separators = [...text.matchAll(RANGE_SEPARATORS)];
  const separator = separators[(separators.length - 1) / 2];
  if (!separator) return UNPARSED_DATE;

  const first = parseSingleDate(text.slice(0, separator.index));
  const last = parseSingleDate(text.slice(separator.index + separator[0].length));
  return {
    dmy: joinRange(first.dmy, last.dmy),
    mdy: joinRange(first.mdy, last.mdy),
    ymd: joinRange(first.ymd, last.ymd),
  };
}

/** Rewrites a spreadsheet's serial number or YYYYMMDD as YYYY-MM-DD. */
function expandNumber(text: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number.parseInt(text, 10));
  return text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
}

export function parseDateText(text: string): ParsedDate {
  if (text.length > MAX_DATE_LENGTH) return UNPARSED_DATE;
  const dateText = expandNumber(removeTime(text.normalize('NFKC')));
  // A range comes first, because "Aug 14-16" would otherwise read as a day in 2016.
  const range = parseRange(dateText);
  return range.dmy ? range : parseSingleDate(dateText);
}

/** True for a date that is recognisable without a header, unlike a number such as 12.5, 1997 or 43000. */
export function isDateText(text: string): boolean {
  if (/^\d*([.,/]\d*)?$/.test(text.trim())) return false;
  const { year, month, day } = parseDateText(text).dmy?.start ?? {};
  const hasMonthName = /[a-zé]{3}/i.test(text);
  const partCount = [year, month, day].filter((part) => part !== undefined).length;
  return partCount >= (hasMonthName ? 2 : 3);
}
