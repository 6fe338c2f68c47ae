import Papa from 'papaparse';
import { groupByKey } from '../../collections';
import { countKnownHeaders } from '../columns/headerNames';
import { LEADING_ROW_COUNT, MAX_CELL_LENGTH, type TableRow } from './importTable';

/** In order of preference: commas are the likeliest to occur inside text. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_000;
/** Excel consumes this first line and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;
/** Anything but delimiters and the characters of horizontal rules and code fences. */
const CONTENT_PATTERN = /[^\s,;|\-=_*`~:]/;

/**
 * Rewrites hand-typed quoting as RFC 4180: removes spaces around a quoted field, and quotes a field such as
 * `"Weird Al" Yankovic`, which would otherwise absorb the rows up to the next quote.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const quotedField = `("[^"]*(?:""[^"]*){0,${MAX_CELL_LENGTH}}") *(?=[${delimiter}\\n]|$)`;
  const malformedField = `("[^${delimiter}\\n]*)`;
  const pattern = new RegExp(`(^|[${delimiter}\\n]) *(?:${quotedField}|${malformedField})`, 'g');
  return text.replace(
    pattern,
    (_, boundary: string, quoted: string | undefined, malformed: string) =>
      boundary + (quoted ?? `"${malformed.replaceAll('"', '""')}"`),
  );
}

function splitRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  // Papa's own detection of `delimiter` and `newline` is many times slower than parsing on Hermes.
  Papa.parse<string[]>(normalizeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells }, parser) {
      rowNumber++;
      if (cells.some((cell) => CONTENT_PATTERN.test(cell))) rows.push({ rowNumber, cells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Prefers the delimiter that yields the most known headers, then the most rows of equal width. */
function detectDelimiter(sample: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = splitRows(sample, delimiter, LEADING_ROW_COUNT).filter((row) => row.cells.length > 1);
    const rowsByWidth = groupByKey(rows, (row) => row.cells.length);
    return {
      delimiter,
      // One known word can be a coincidence, so it scores the same as none.
      headerCount: Math.max(1, ...rows.map((row) => countKnownHeaders(row.cells))),
      equalRowCount: Math.max(0, ...[...rowsByWidth.values()].map((group) => group.length)),
    };
  });
  candidates.sort(
    (first, second) => second.headerCount - first.headerCount || second.equalRowCount - first.equalRowCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** Returns the first `maxRowCount` rows that are not empty. */
export function parseRows(fileText: string, maxRowCount: number): TableRow[] {
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n').replace(DELIMITER_HINT_PATTERN, '');
  return splitRows(text, detectDelimiter(text.trimStart().slice(0, SAMPLE_LENGTH)), maxRowCount);
}
