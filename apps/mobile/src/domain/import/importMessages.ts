import { MAX_ARTISTS_PER_EVENT } from '@concert-history/protocol/limits';
import type { ArtistSeparator, ColumnField, DateOrder } from './importOptions';
import type { RejectionReason } from './importPlan';
import {
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_FILE_SIZE_MB,
  MAX_ROW_COUNT,
  type RefusalCause,
} from './table/importTable';

const MAX_QUOTED_LENGTH = 40;
const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save or export it as “CSV UTF-8”, and choose that file.';
const SPLIT_FILE = 'Split it into smaller files and import them one after another.';

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
  date: 'Date',
  artist: 'Artist',
  support: 'Support acts',
  lineup: 'Line-up',
  venue: 'Venue',
  city: 'City',
  region: 'State or region',
  country: 'Country',
  tourName: 'Tour',
  title: 'Title',
  note: 'Note',
  role: 'Attended or played',
  rating: 'Rating',
  companions: 'Went with',
  setlist: 'Setlist',
  song: 'Song (one per row)',
  status: 'Status',
  cancelled: 'Cancelled (yes or no)',
  endDate: 'End date',
  year: 'Year',
  month: 'Month',
  day: 'Day',
  lat: 'Latitude',
  lng: 'Longitude',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export const ARTIST_SEPARATOR_LABELS: Record<ArtistSeparator, string> = {
  automatic: 'Automatic',
  comma: 'Comma (A, B)',
  semicolon: 'Semicolon (A; B)',
  slash: 'Slash (A / B)',
  plus: 'Plus (A + B)',
  ampersand: 'Ampersand (A & B)',
  pipe: 'Bar (A | B)',
  none: 'Don’t split',
};

function formatLimit(limit: number): string {
  return limit.toLocaleString('en');
}

function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** `title` names the cause and `remedy` says what to do. */
export function describeRefusal(cause: RefusalCause): { title: string; remedy: string } {
  switch (cause) {
    case 'empty':
      return { title: 'This file is empty', remedy: 'Export your list again and choose the new file.' };
    case 'headerOnly':
      return {
        title: 'This file has headings but no concerts',
        remedy: 'Export the sheet that lists your concerts, and choose that file.',
      };
    case 'workbook':
      return { title: 'This is a workbook or an archive, not a CSV file', remedy: SAVE_AS_CSV };
    case 'encoding':
      return { title: 'This file isn’t saved as UTF-8 text', remedy: SAVE_AS_CSV };
    case 'otherFormat':
      return {
        title: 'This isn’t a CSV or TSV file',
        remedy: 'Copy your list into a spreadsheet, save it as “CSV UTF-8”, and choose that file.',
      };
    case 'tooLarge':
      return { title: `This file is larger than ${MAX_FILE_SIZE_MB} MB`, remedy: SPLIT_FILE };
    case 'tooManyRows':
      return { title: `This file has more than ${formatLimit(MAX_ROW_COUNT)} rows`, remedy: SPLIT_FILE };
    case 'cellTooLong':
      return {
        title: `A cell in this file has more than ${formatLimit(MAX_CELL_LENGTH)} characters`,
        remedy: 'Shorten that cell, save the file, and choose it again.',
      };
    case 'tooManyColumns':
      return {
        title: `This file has more than ${MAX_COLUMN_COUNT} columns`,
        remedy: 'Put each concert on its own row, and delete the columns you don’t need.',
      };
  }
}

export function describeRejection(reason: RejectionReason): string {
  switch (reason.cause) {
    case 'missingDate':
      return 'No date';
    case 'missingArtist':
      return 'No artist';
    case 'invalidDate':
      return `${quoteText(reason.text)} is not a date`;
    case 'missingYear':
      return `${quoteText(reason.text)} needs a four-digit year`;
    case 'otherDateOrder':
      return `${quoteText(reason.text)} has its day and month in another order`;
    case 'conflictingYear':
      return `${quoteText(reason.text)} doesn’t match the year column, which says ${reason.year}`;
    case 'futurePartialDate':
      return `${quoteText(reason.text)} is in the future, so it needs a day`;
    case 'extraCells':
      return 'More cells than headings. Text that contains the separator needs quotes around it';
    case 'tooManyArtists':
      return `More than ${MAX_ARTISTS_PER_EVENT} artists at one concert`;
    case 'textTooLong':
      return `“${COLUMN_FIELD_LABELS[reason.field]}” is longer than ${formatLimit(reason.maxLength)} characters`;
  }
}
