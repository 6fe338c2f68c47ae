import { readTableOrThrow } from '../../../../../dev/import/importPreview';
import { setColumnField } from '../../../src/domain/import/importOptions';
import { detectImportOptions } from '../../../src/services/import/detectImportOptions';
import { planImport } from '../../../src/services/import/planImport';
import { createImportContext, planLines, previewLines } from './importTestContext';

const HEADER = 'Date,Artist,Venue';
const ROW = '2019-04-23,Okra Sun,Hall';

describe('values', () => {
  test.each([
    ['Support', '"AC/DC, 10,000 Lakes / NA"', { artists: ['Okra Sun', 'AC/DC', '10,000 Lakes'] }],
    ['Support', '"A, and B"', { artists: ['Okra Sun', 'A', 'B'] }],
    ['Rating', '４', { rating: 4 }],
    ['Support', 'none', { artists: ['Okra Sun'] }],
    ['Line-up', '"Juno Vale, OKRA SUN"', { artists: ['Okra Sun', 'Juno Vale'] }],
    ['Tour', 'N/A', { tourName: null }],
    ['Notes', 'R&B at example.com?a&copy=1', { note: 'R&B at example.com?a&copy=1' }],
    ['Role', 'Gespielt', { role: 'played' }],
    ['Role', 'roadie', { role: 'attended', note: 'Role: roadie' }],
    ['Rating', '★★★☆☆', { rating: 3, note: null }],
    ['Rating', '8', { rating: 4, note: null }],
    ['Rating', '7/10', { rating: 4, note: 'Rating: 7/10' }],
    ['Rating', 'superb', { rating: null, note: 'Rating: superb' }],
    ['Status', 'Canceled (illness)', { cancelled: true, note: 'Status: Canceled (illness)' }],
    ['Status', 'Upcoming', { cancelled: false, note: null }],
    ['Cancelled?', 'x', { cancelled: true }],
    ['Cancelled?', 'FALSE', { cancelled: false, note: null }],
    ['End date', '2019-04-01', { endDate: null, note: 'End date: 2019-04-01' }],
    ['Price', '£20', { note: null }],
  ])('the column %s with %s gives %j', async (header, cell, expectedFields) => {
    expect((await previewLines([`${HEADER},${header}`, `${ROW},${cell}`])).events).toMatchObject([
      expectedFields,
    ]);
  });

  test.each([
    [['Year,Month,Day,Artist', '2019,4,3,Okra Sun'], '2019-04-03'],
    [['Year,Month,Date,Artist', '19,April,3rd,Okra Sun'], '2019-04-03'],
    [['Year,Month,Day,Artist', '2019,Apr,,Okra Sun'], '2019-04'],
    [['Date,Year,Artist', ',1997,Okra Sun'], '1997'],
    [['Date,Artist', '2016,', '22-Oct,Okra Sun'], '2016-10-22'],
  ])('%j has the date %s', async (lines, date) => {
    expect((await previewLines(lines)).events).toMatchObject([{ date }]);
  });

  test('a row of totals does not change the rating scale', async () => {
    const { events } = await previewLines([`${HEADER},Rating`, `${ROW},4`, `${ROW},5`, 'Total,,,9']);

    expect(events.map((event) => event.rating)).toEqual([4, 5]);
  });

  test('a chosen separator replaces the automatic ones', async () => {
    const { events } = await previewLines(['Date,Artist,Support', '2019,A + B / C,"D, E"'], {
      artistSeparator: 'plus',
    });

    expect(events[0].artists).toEqual(['A', 'B / C', 'D, E']);
  });

  test('unmapped columns can be kept in the note', async () => {
    const { events } = await previewLines([`${HEADER},Price,Seat,Notes`, `${ROW},£20,,Loud`], {
      keepsUnmappedColumns: true,
    });

    expect(events[0].note).toBe('Loud\nPrice: £20');
  });
});

describe('rejected rows', () => {
  test.each([
    [',Okra Sun,Hall,', 'No date'],
    ['2019-04-23,N/A,Hall,', 'No artist'],
    ['31/02/2011,Okra Sun,Hall,', '“31/02/2011” is not a date'],
    ['22-Oct,Okra Sun,Hall,', '“22-Oct” needs a four-digit year'],
    ['04/23/2019,Okra Sun,Hall,', '“04/23/2019” has its day and month in another order'],
    ['22/10/2024,Okra Sun,Hall,2016', '“22/10/2024” doesn’t match the year column, which says 2016'],
    ['May 2030,Okra Sun,Hall,', '“May 2030” is in the future, so it needs a day'],
    [`2019,${'a'.repeat(121)},Hall,`, '“Artist” is longer than 120 characters'],
    ['2019,Salt, Ash,Hall,2019', expect.stringContaining('More cells than headings')],
  ])('%s is rejected with its reason', async (line, reason) => {
    const { rejectedRows } = await previewLines([`${HEADER},Year`, `${ROW},2019`, line], {
      dateOrder: 'dmy',
    });

    expect(rejectedRows).toEqual([{ rowNumber: 3, reason }]);
  });

  test('a rejected row keeps all that was readable', async () => {
    const plan = await planLines(await createImportContext(), [`${HEADER},Notes`, 'soon,Okra Sun,Hall,Loud']);

    const { date, ...draft } = plan.rejectedRows[0].draft;
    expect(date).toBeUndefined();
    expect(draft).toMatchObject({ artistNames: ['Okra Sun'], venue: { name: 'Hall' }, note: 'Loud' });
  });

  test('rows that together exceed the artist limit are all rejected', async () => {
    const lines = Array.from({ length: 501 }, (_, index) => `2019-04-23,Artist ${index},Hall`);

    expect((await previewLines([HEADER, ...lines])).rejectedRows).toHaveLength(501);
  });
});

describe('combining rows', () => {
  test('rows of one night give one event with all their texts', async () => {
    const { events } = await previewLines([
      `${HEADER},Notes,Tour`,
      `${ROW},Loud,Low Tide`,
      '2019-04-24,AM/PM,Hall,,',
      '2019-04-23,Juno Vale,HALL,Quiet,High Tide',
    ]);

    expect(events).toMatchObject([
      { artists: ['Okra Sun', 'Juno Vale'], tourName: 'Low Tide', note: 'Loud\nQuiet\nJuno Vale: High Tide' },
      { artists: ['AM/PM'] },
    ]);
  });

  test.each([
    ['the same artists', [HEADER, ROW, ROW]],
    ['a partial date', [HEADER, '2019-04,A,Hall', '2019-04,B,Hall']],
    ['no venue', [HEADER, '2019-04-23,A,', '2019-04-23,B,']],
    ['different roles', [`${HEADER},Role`, '2019-04-23,A,Hall,played', '2019-04-23,B,Hall,attended']],
    ['one cancellation', [`${HEADER},Status`, '2019-04-23,A,Hall,', '2019-04-23,B,Hall,cancelled']],
    [
      "the export's header",
      [
        'date,role,artists,venue,city,country,tour,note',
        '2019-04-23,played,A,Hall,,,,',
        '2019-04-23,played,B,Hall,,,,',
      ],
    ],
  ])('two rows with %s stay separate', async (_, lines) => {
    expect((await previewLines(lines)).events).toHaveLength(2);
  });
});

describe('planning one table repeatedly', () => {
  let context, table, options;
  beforeEach(async () => {
    context = await createImportContext();
    table = await readTableOrThrow(Buffer.from(`${HEADER},Extra\n${ROW},Leeds`));
    options = await detectImportOptions(context, table);
  });

  test('a changed mapping changes the venue', async () => {
    await planImport(context, table, options);

    const plan = await planImport(context, table, setColumnField(options, 3, 'city'));

    expect(plan.readyEvents[0].draft.venue.city).toBe('Leeds');
  });

  test('an aborted plan rejects', async () => {
    await expect(planImport(context, table, options, AbortSignal.abort())).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
