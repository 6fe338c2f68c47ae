import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { applyImport } from '../../../src/services/import/applyImport';
import { injectInsertFault } from '../../support/databaseFaults';
import { insertTestEvent } from '../../support/testContext';
import { createImportContext, importLines, listStoredLineups, planLines } from './importTestContext';

const HEADER = 'Date,Artist,Venue,City,Notes';
const EMPTY_CATALOG = { events: [], artists: [], venues: [] };
const LONG_FILE = [
  HEADER,
  ...Array.from({ length: 300 }, (_, index) => `2019,Artist ${index},Hall ${index},,`),
];

/** A row with the date and venue that `insertTestEvent` uses. */
function buildLine(artists, note = '') {
  return `2023-06-10,${artists},Harbour Hall,Hamburg,${note}`;
}

let context;
beforeEach(async () => {
  context = await createImportContext();
});

test('each artist and venue is stored once', async () => {
  await insertTestEvent(context);

  await importLines(context, [
    HEADER,
    '2019,JUNO VALE / Okra Sun,The Lantern,Köln,',
    '2020,okra sun,lantern,Cologne,',
  ]);

  const { artists, venues } = await loadCatalog(context.database);
  expect([...artists, ...venues].map(({ name }) => name)).toEqual([
    'Juno Vale',
    'Okra Sun',
    'Harbour Hall',
    'The Lantern',
  ]);
});

test.each([
  ['in the same row', [buildLine('Juno Vale / Okra Sun', 'Loud')]],
  ['in a second row', [buildLine('Juno Vale', 'Mine'), buildLine('Okra Sun', 'Loud')]],
  ['alone', [buildLine('Okra Sun', 'Loud')]],
])('a support act %s extends the stored event', async (_, lines) => {
  const { id } = await insertTestEvent(context, { note: 'Mine', rating: 5 });

  await importLines(context, [HEADER, ...lines]);

  expect((await loadCatalog(context.database)).events).toMatchObject([
    { id, artists: [{ name: 'Juno Vale' }, { name: 'Okra Sun' }], note: 'Mine\nLoud', rating: 5 },
  ]);
});

test.each([
  ['fewer artists', buildLine('Okra Sun'), {}],
  ['no venue', '2023-06-10,Juno Vale,,,', {}],
  ['another default role', buildLine('Juno Vale'), { defaultRole: 'played' }],
])('a row with %s is already logged', async (_, line, overrides) => {
  const event = await insertTestEvent(context, { artistNames: ['Juno Vale', 'Okra Sun'] });

  const plan = await planLines(context, [HEADER, line], overrides);

  expect(plan.duplicateRows).toEqual([{ rowNumber: 2, eventId: event.id }]);
});

test('two rows that extend one event both take effect', async () => {
  await insertTestEvent(context);

  await importLines(context, [HEADER, buildLine('Okra Sun'), '2023-06-10,Juno Vale / AM/PM,,,']);

  expect(await listStoredLineups(context)).toEqual([['Juno Vale', 'Okra Sun', 'AM/PM']]);
});

test('artists that are logged as separate events are already logged', async () => {
  await insertTestEvent(context, { artistNames: ['Juno Vale'] });
  await insertTestEvent(context, { artistNames: ['Okra Sun'] });

  const plan = await planLines(context, [HEADER, buildLine('Juno Vale'), buildLine('Okra Sun')]);

  expect(plan.duplicateRows).toHaveLength(2);
});

test.each([
  ['a late show', [buildLine('Juno Vale'), buildLine('Juno Vale')]],
  ['a show at another venue', ['2023-06-10,Juno Vale,Record Shop,Hamburg,']],
])('%s on the day of a stored event is added', async (_, lines) => {
  await insertTestEvent(context);

  await importLines(context, [HEADER, ...lines]);

  expect(await listStoredLineups(context)).toEqual([['Juno Vale'], ['Juno Vale']]);
});

test('applying one plan twice stores its events once', async () => {
  const plan = await planLines(context, [HEADER, buildLine('Okra Sun')]);

  await Promise.all([applyImport(context, plan), applyImport(context, plan)]);

  expect(await listStoredLineups(context)).toEqual([['Okra Sun']]);
});

test('a plan with an open question cannot be applied', async () => {
  const plan = await planLines(context, [HEADER, '03/04/2019,Okra Sun,Hall,,']);

  await expect(applyImport(context, plan)).rejects.toThrow('requiredOptions=dateOrder');
});

test('progress rises to 1', async () => {
  const fractions = [];

  await applyImport(context, await planLines(context, LONG_FILE), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([250, 300, 550, 600, 850, 900].map((rowCount) => rowCount / 900));
});

test.each([0.1, 1])('cancelling at progress %d stores nothing', async (abortFraction) => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

  const result = await applyImport(context, await planLines(context, LONG_FILE), {
    signal: controller.signal,
    onProgress,
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(await loadCatalog(context.database)).toEqual(EMPTY_CATALOG);
});

test('a failed write stores nothing', async () => {
  await injectInsertFault(context.database, 'events');

  await expect(importLines(context, LONG_FILE)).rejects.toThrow('disk full');

  expect(await loadCatalog(context.database)).toEqual(EMPTY_CATALOG);
});
