import { readTableOrThrow } from '../../../../../dev/import/importPreview';
import { listColumns } from '../../../src/domain/import/columns/tableColumns';
import { detectImportOptions } from '../../../src/services/import/detectImportOptions';
import { createImportContext, previewLines } from './importTestContext';

const ROW = '2019-04-23,Okra Sun,The Lantern,Leeds';

async function detectMapping(...lines) {
  const table = await readTableOrThrow(Buffer.from(lines.join('\n')));
  return (await detectImportOptions(await createImportContext(), table)).columnMapping;
}

test.each([
  'WHEN,Who,Where,Town',
  'Date of the show,Band(s),Venue Name,City/State',
  'eventDate,artist.name,venue.name,venue.city.name',
  'gig_date,main_act,venue,location',
  'Day,Concert,Place,Location',
  'Datum,Künstler,Location,Ort',
  'Date du concert,Nom du groupe,Salle,Ville',
  'Fecha,Artista,Lugar,Ciudad',
])('the header %s is a date, an artist, a venue and a city', async (header) => {
  expect(await detectMapping(header, ROW)).toEqual(['date', 'artist', 'venue', 'city']);
});

test.each([
  ['Leeds', 'city'],
  ['"Morrison, CO"', 'city'],
  ['Paradiso', 'venue'],
  ['"Bowery Ballroom, New York"', 'venue'],
  ['Germany', 'country'],
])('a Location column with %s is the %s', async (cell, expectedField) => {
  expect(await detectMapping('Date,Band,Location', `2019-04-23,Okra Sun,${cell}`)).toEqual([
    'date',
    'artist',
    expectedField,
  ]);
});

test.each([
  ['Opener 2', 'Juno Vale', 'support'],
  ['Première partie', 'Juno Vale', 'support'],
  ['Line-up', 'Juno Vale', 'lineup'],
  ['Show', 'Winter Gala', 'title'],
  ['Festival?', 'Yes', null],
  ['Headliner?', 'No', null],
  ['Show #', '12', null],
  ['Bands seen', '3', null],
  ['Day', 'Tuesday', null],
  ['Bought on', '2019-01-23', null],
  ['Home town', 'Glasgow', null],
  ['Type', 'Played', 'role'],
  ['Note', '4/5', 'rating'],
  ['Note', 'Loud', 'note'],
  ['Setlist', 'https://example.com/1', null],
])('an additional column %s with %s maps to %s', async (header, cell, expectedField) => {
  expect((await detectMapping(`Date,Band,Venue,City,${header}`, `${ROW},${cell}`))[4]).toBe(expectedField);
});

test('columns list their names and distinct examples', async () => {
  const table = await readTableOrThrow(Buffer.from('Date,Band,\n2019,N/A,x\n2019,Okra Sun,'));

  expect(listColumns(table, true)).toEqual([
    { name: 'Date', examples: ['2019'] },
    { name: 'Band', examples: ['Okra Sun'] },
    { name: 'Column 3', examples: ['x'] },
  ]);
});

test('a file without a header asks for its columns', async () => {
  expect((await previewLines([ROW])).requiredOptions).toEqual(['columns']);
});

test('a file without a header is read with a chosen mapping', async () => {
  const { events } = await previewLines([ROW], { columnMapping: ['date', 'artist', 'venue', 'city'] });

  expect(events).toMatchObject([{ artists: ['Okra Sun'], venue: 'The Lantern', role: 'attended' }]);
});

test('the events of a file without artists are played', async () => {
  const { events } = await previewLines(['Date,Venue,Support', '2019-04-23,Hall,Juno Vale'], {
    artistName: 'Okra Sun',
  });

  expect(events).toMatchObject([{ artists: ['Okra Sun', 'Juno Vale'], role: 'played' }]);
});

test("Bandsintown's artist template gives played events", async () => {
  const { events } = await previewLines([
    'Artist Name,Venue*,Country*,Address,City*,Region*,Postal Code,Timezone*,Start Date* (yyyy-mm-dd),Start Time* (HH:MM),End Date,On-Sale Date,Lineup,Event Name,Description',
    'Okra Sun,Civic Theater,United States,1 Main St,Portland,ME,04101,America/New_York,2019-04-03,20:00,2019-04-03,2019-01-01,"Juno Vale, AM/PM",Release Show,All ages',
  ]);

  expect(events).toMatchObject([
    {
      date: '2019-04-03',
      endDate: null,
      role: 'played',
      artists: ['Okra Sun', 'Juno Vale', 'AM/PM'],
      title: 'Release Show',
      note: 'All ages',
      lng: expect.closeTo(-70.26, 1),
    },
  ]);
});

test('a setlist.fm list with a row per song gives one event', async () => {
  const cells = '23-04-2019,Okra Sun,Civic Theater,Portland,Maine,United States,Low Tide';
  const { events } = await previewLines([
    'eventDate,artist,venue,city,state,country,tour_name,song_name',
    `${cells},Intro`,
    `${cells},Tide`,
    `${cells},Intro`,
  ]);

  expect(events).toMatchObject([{ date: '2019-04-23', tourName: 'Low Tide', setlist: 'Intro\nTide\nIntro' }]);
});
