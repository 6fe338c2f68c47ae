import fc from 'fast-check';
import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { formatEventsAsCsv } from '../../../src/domain/csv/eventCsv';
import { ARTIST_SEPARATORS, COLUMN_FIELDS } from '../../../src/domain/import/importOptions';
import { listDataRows } from '../../../src/domain/import/table/importTable';
import { normalizeLine } from '../../../src/domain/text';
import { UNKNOWN_VENUE } from '../../../src/domain/venues/venueIdentity';
import { detectImportOptions } from '../../../src/services/import/detectImportOptions';
import { planImport } from '../../../src/services/import/planImport';
import { readImportFile } from '../../../src/services/import/readImportFile';
import { textArbitrary } from '../../domain/csv/textArbitrary';
import { insertTestEvent } from '../../support/testContext';
import { createImportContext, importLines, planLines } from './importTestContext';

const PARAMETERS = { seed: 1, numRuns: 100 };

const nameArbitrary = textArbitrary.map(normalizeLine).filter(Boolean);
const dateArbitrary = fc.constantFrom('2019-04-03', '2019-04-23', '2019-04', '1997');
const draftArbitrary = fc.record({
  date: dateArbitrary,
  role: fc.constantFrom('attended', 'played'),
  artistNames: fc.array(
    nameArbitrary.filter((name) => !` ${name} `.includes(' / ')),
    { minLength: 1, maxLength: 3 },
  ),
  venue: fc
    .record({
      name: fc.oneof(
        nameArbitrary,
        fc.constantFrom('Brixton Academy', 'The Roundhouse', 'Roundhouse', 'TBA'),
      ),
      city: fc.oneof(textArbitrary, fc.constantFrom('London', 'München', 'Portland, ME')),
      countryCode: fc.constantFrom(null, 'GB', 'DE', 'NA', 'US', 'XK'),
    })
    .map((fields) => ({ ...UNKNOWN_VENUE, ...fields })),
  tourName: textArbitrary,
  note: textArbitrary,
});

/** Rows drawn from so few values that they often combine, extend and repeat each other. */
const logArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(dateArbitrary, fc.constantFrom('2019-04-03', 'soon')),
      fc.constantFrom('A', 'B', 'C', 'A / B', 'b / C', ''),
      fc.constantFrom('Hall', 'The Hall', 'Brixton Academy', ''),
      fc.constantFrom('London', 'Portland', 'Portland ME', 'Tinyville', ''),
    ),
    { minLength: 1, maxLength: 12, size: 'max' },
  )
  .map((rows) => [
    'Date,Artist,Venue,City,Extra',
    '2001,Z,Hall,Leeds,x',
    ...rows.map((cells) => `${cells.join()},x`),
  ]);

async function listExportedRows(context) {
  return (await loadCatalog(context.database)).events.map((event) => formatEventsAsCsv([event])).sort();
}

function listAccountedRowNumbers({ readyEvents, extendedEvents, duplicateRows, rejectedRows }) {
  return [...readyEvents, ...extendedEvents, ...duplicateRows, ...rejectedRows]
    .flatMap((entry) => entry.rowNumbers ?? entry.rowNumber)
    .sort((first, second) => first - second);
}

test('export followed by import gives the same exported values', async () => {
  const property = fc.asyncProperty(fc.array(draftArbitrary, { minLength: 1 }), async (drafts) => {
    const [source, target] = [await createImportContext(), await createImportContext()];
    for (const draft of drafts) await insertTestEvent(source, draft);

    await importLines(target, [formatEventsAsCsv((await loadCatalog(source.database)).events)]);

    expect(await listExportedRows(target)).toEqual(await listExportedRows(source));
  });

  await fc.assert(property, PARAMETERS);
});

test('arbitrary text is refused, or each of its rows is accounted for once', async () => {
  const cellArbitrary = fc.oneof(textArbitrary, dateArbitrary, fc.string());
  const fileArbitrary = fc.array(fc.array(cellArbitrary)).map((rows) => rows.join('\n'));
  const fieldsArbitrary = fc.array(fc.constantFrom(null, ...COLUMN_FIELDS));
  const property = fc.asyncProperty(
    fileArbitrary,
    fieldsArbitrary,
    fc.constantFrom(...ARTIST_SEPARATORS),
    async (text, fields, artistSeparator) => {
      const { table } = await readImportFile(Buffer.from(text));
      fc.pre(table !== undefined);
      const context = await createImportContext();
      const options = await detectImportOptions(context, table);
      const answers = {
        columnMapping: ['date', ...fields],
        dateOrder: 'dmy',
        artistName: 'A',
        artistSeparator,
      };

      const plan = await planImport(context, table, { ...options, ...answers });

      expect(listAccountedRowNumbers(plan)).toEqual(
        listDataRows(table, options.hasHeader).map((row) => row.rowNumber),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('the counts of a plan add up to the lines of the file', async () => {
  const property = fc.asyncProperty(logArbitrary, logArbitrary, async (storedLines, lines) => {
    const context = await createImportContext();
    await importLines(context, storedLines);

    const plan = await planLines(context, lines);

    const listedCount = [plan.readyEvents, plan.extendedEvents, plan.duplicateRows, plan.rejectedRows].flat()
      .length;
    expect(listedCount + plan.combinedRowCount).toBe(lines.length - 1);
  });

  await fc.assert(property, PARAMETERS);
});

test('importing a file again adds nothing', async () => {
  const property = fc.asyncProperty(logArbitrary, async (lines) => {
    const context = await createImportContext();
    await importLines(context, lines);

    expect(await planLines(context, lines)).toMatchObject({ readyEvents: [], extendedEvents: [] });
  });

  await fc.assert(property, PARAMETERS);
});

test('importing the export of a database into it adds nothing', async () => {
  const property = fc.asyncProperty(logArbitrary, async (lines) => {
    const context = await createImportContext();
    await importLines(context, lines);

    const plan = await planLines(context, [formatEventsAsCsv((await loadCatalog(context.database)).events)]);

    expect(plan.duplicateRows).toHaveLength(plan.rowCount);
  });

  await fc.assert(property, PARAMETERS);
});
