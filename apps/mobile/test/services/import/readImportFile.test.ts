import {
  listDataRows,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
} from '../../../src/domain/import/table/importTable';
import { readImportFile } from '../../../src/services/import/readImportFile';

const HEADER = 'Date,Artist,Venue\n';
const ROW = '2019-04-03,Okra Sun,"Hall, East"\n';

async function readRows(text) {
  const { table } = await readImportFile(Buffer.from(text));
  return listDataRows(table, table.isHeaderDetected);
}

test.each([
  ['no bytes', 'empty', Buffer.from('')],
  ['only delimiters', 'empty', Buffer.from('\ufeff,,,\n \n,,,\n')],
  ['only a header', 'headerOnly', Buffer.from(HEADER)],
  ['Latin-1', 'encoding', Buffer.from(`${HEADER}2019,Möwenchor,Halle`, 'latin1')],
  ['UTF-16', 'encoding', Buffer.from(`\ufeff${HEADER}${ROW}`, 'utf16le')],
  ['UTF-16 without a byte order mark', 'encoding', Buffer.from(HEADER + ROW, 'utf16le')],
  ['an xlsx signature', 'workbook', Buffer.from('504b030414', 'hex')],
  ['an xls signature', 'workbook', Buffer.from('d0cf11e0a1', 'hex')],
  ['JSON', 'otherFormat', Buffer.from('[\n  {"date": "2019-04-03"}\n]')],
  ['too many bytes', 'tooLarge', Buffer.alloc(MAX_FILE_BYTE_COUNT + 1, 'a')],
  ['one row too many', 'tooManyRows', Buffer.from(HEADER + ROW.repeat(MAX_ROW_COUNT + 1))],
  ['a very long cell', 'cellTooLong', Buffer.from('"'.repeat(200_000))],
  ['too many columns', 'tooManyColumns', Buffer.from('a,'.repeat(300))],
])('a file with %s is refused as %s', async (_, expectedCause, bytes) => {
  expect(await readImportFile(bytes)).toEqual({ status: 'refused', cause: expectedCause });
});

test('a file at the row limit is read', async () => {
  expect((await readRows(HEADER + ROW.repeat(MAX_ROW_COUNT))).length).toBe(MAX_ROW_COUNT);
});

test.each([
  ['CR line endings', (HEADER + ROW).replaceAll('\n', '\r')],
  ['mixed line endings', HEADER.replace('\n', '\r\n') + ROW],
  ['semicolons', 'Date;Artist;Venue\n2019-04-03;Okra Sun;Hall, East'],
  ['tabs and no header', '2019-04-03\tOkra Sun\tHall, East'],
  ['a delimiter hint', `sep=,\n${HEADER}${ROW}`],
  ['spaces around cells', 'Date, Artist, Venue\n2019-04-03 , Okra Sun , "Hall, East" \n'],
  ['a title and export details', `My gigs\nExported,2024-01-31\n\n${HEADER}${ROW}`],
  ['group names above the header', `When,Who,\n${HEADER}${ROW}`],
  ['unknown headers', `Päivä,Esiintyjä,Paikka\n${ROW}`],
  ['a repeated header', HEADER + ROW + HEADER],
  ['a year heading', `${HEADER}--- 2019 ---,,\n${ROW}`],
  ['a code fence', `\`\`\`csv\n${HEADER}${ROW}\`\`\``],
  ['invisible characters', `${HEADER}\u200e2019-04-03,Okra Sun\u200b\0,"Hall, East"`],
  ['HTML entities', `${HEADER}2019-04-03,Okra Sun&nbsp;,Hall&#44; East`],
])('a file with %s gives the same cells', async (_, text) => {
  expect((await readRows(text)).map((row) => row.cells)).toEqual([['2019-04-03', 'Okra Sun', 'Hall, East']]);
});

test.each(['"Odd Al" Marlow', '"Okra Sun', 'The 12" Singles'])(
  'the stray quote in %s absorbs no row',
  async (name) => {
    const rows = await readRows(`${HEADER}2019-04-02,${name},Hall\n${ROW}`);

    expect(rows.map((row) => row.cells[1])).toEqual([name, 'Okra Sun']);
  },
);

test('row numbers count empty rows but not line breaks in a cell', async () => {
  const rows = await readRows(`\n${HEADER}2019-04-02,"Two\nlines",Hall\n\n${ROW}`);

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

test('rows that were sorted above the header are kept', async () => {
  expect(await readRows(ROW + ROW + HEADER)).toHaveLength(2);
});

test('a ditto mark repeats the cell above', async () => {
  const rows = await readRows(`${HEADER}${ROW}"""",Juno Vale,〃\n"""",AM/PM,〃`);

  expect(rows[2].cells).toEqual(['2019-04-03', 'AM/PM', 'Hall, East']);
});

test('an event whose cells resemble headers is not a header', async () => {
  expect(await readRows('1997,The Band,Arena')).toHaveLength(1);
});
