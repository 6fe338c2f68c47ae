import Papa from 'papaparse';
import type { EventSummary } from '../records';
import { FORMULA_PATTERN } from './formulaEscaping';

export const EXPORT_HEADERS = ['date', 'role', 'artists', 'venue', 'city', 'country', 'tour', 'note'];
const EXPORT_ARTIST_SEPARATOR = ' / ';

const NEWLINE = '\r\n';

/** Returns RFC 4180 text in the order of `events`. The byte order mark makes Excel read it as UTF-8. */
export function formatEventsAsCsv(events: readonly EventSummary[]): string {
  const rows = events.map((event) => [
    event.date,
    event.role,
    event.artists.map((artist) => artist.name).join(EXPORT_ARTIST_SEPARATOR),
    event.venue.name,
    event.venue.city,
    event.venue.countryCode,
    event.tourName,
    event.note,
  ]);
  const text = Papa.unparse([EXPORT_HEADERS, ...rows], { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN });
  return Papa.BYTE_ORDER_MARK + text + NEWLINE;
}
