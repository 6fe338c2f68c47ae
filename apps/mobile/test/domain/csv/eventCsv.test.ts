import fc from 'fast-check';
import Papa from 'papaparse';
import { formatEventsAsCsv } from '../../../src/domain/csv/eventCsv';
import { unescapeFormula } from '../../../src/domain/csv/formulaEscaping';
import { buildArtist, buildEventSummary, buildVenue } from '../../support/builders';
import { textArbitrary } from './textArbitrary';

const textsArbitrary = fc.array(textArbitrary, { minLength: 5, maxLength: 5 });

function exportCells([artistName, name, city, tourName, note]) {
  const event = buildEventSummary({
    artists: [buildArtist(artistName)],
    venue: buildVenue({ name, city }),
    tourName,
    note,
  });
  return Papa.parse(formatEventsAsCsv([event]), { delimiter: ',', newline: '\r\n' }).data[1];
}

test('the file has a byte order mark, a header and RFC 4180 rows', () => {
  const event = buildEventSummary({
    artists: [buildArtist('Möwenchor'), buildArtist('AM/PM')],
    note: 'Loud, "great"',
  });

  expect(formatEventsAsCsv([event])).toBe(
    '\ufeffdate,role,artists,venue,city,country,tour,note\r\n' +
      '2023-06-10,attended,Möwenchor / AM/PM,Harbour Hall,Hamburg,DE,,"Loud, ""great"""\r\n',
  );
});

test.each([
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ["'=1", "''=1"],
  ["'Til Morning", "'Til Morning"],
])('the note %j is written as %j', (note, expectedCell) => {
  expect(exportCells(['a', 'b', 'c', 'd', note]).at(-1)).toBe(expectedCell);
});

test('no cell starts a formula', () => {
  fc.assert(
    fc.property(textsArbitrary, (texts) => {
      expect(exportCells(texts).filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('parsing and unescaping gives back every value', () => {
  fc.assert(
    fc.property(textsArbitrary, (texts) => {
      expect(exportCells(texts).map(unescapeFormula)).toEqual([
        '2023-06-10',
        'attended',
        ...texts.slice(0, 3),
        'DE',
        ...texts.slice(3),
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
