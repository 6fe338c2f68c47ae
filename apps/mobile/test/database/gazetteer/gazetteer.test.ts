import fc from 'fast-check';
import { openNodeSqlConnection } from '../../../../../dev/node/nodeSqlConnection';
import { createGazetteer } from '../../../src/database/gazetteer/gazetteer';
import { GAZETTEER_DDL } from '../../../src/database/gazetteer/gazetteerSchema';
import { getPlaceKey } from '../../../src/domain/import/venues/placeKey';
import { createTestGazetteer } from './testGazetteer';

const gazetteer = createTestGazetteer();

async function openEmptyConnection() {
  const connection = openNodeSqlConnection();
  for (const statement of GAZETTEER_DDL.split(';').slice(0, -1)) await connection.execute(statement, []);
  return connection;
}

test.each([
  ['round lond', 'Roundhouse'],
  ['lond round', 'Roundhouse'],
  ['the round', 'Roundhouse'],
  ['o2', 'The O2 Arena'],
  ['hammersmith odeon', 'Eventim Apollo'],
  ['grosse freiheit', 'Große Freiheit 36'],
  ['stodola', 'Stodoła'],
  ['zenith münchen', 'Zenith'],
  ['new york', 'Madison Square Garden'],
  ['par', 'Paradiso'],
])('the first venue for "%s" is %s', async (query, expectedName) => {
  const { venues } = await gazetteer.search(query, []);

  expect(venues[0].name).toBe(expectedName);
});

test.each([
  ['münchen', 'Munich'],
  ['munch', 'Munich'],
  ['wien', 'Vienna'],
  ['cologne', 'Köln'],
  ['new york', 'New York City'],
  ['saint louis', 'St. Louis'],
  ['lo', 'London'],
  ['york', 'York'],
])('the first city for "%s" is %s', async (query, expectedName) => {
  const { cities } = await gazetteer.search(query, []);

  expect(cities[0].name).toBe(expectedName);
});

test('a city has its region, country and position', async () => {
  const { cities } = await gazetteer.search('round rock', []);

  expect(cities).toEqual([
    {
      id: 'geonames:4724129',
      name: 'Round Rock',
      city: 'Round Rock',
      region: 'Texas',
      countryCode: 'US',
      lat: expect.closeTo(30.5, 1),
      lng: expect.closeTo(-97.7, 1),
    },
  ]);
});

test('a preferred country ranks above the search rank', async () => {
  const { cities } = await gazetteer.search('london', ['CA']);

  expect(cities.slice(0, 2).map((city) => city.countryCode)).toEqual(['CA', 'GB']);
});

test('an exact match ranks above a preferred country', async () => {
  const { cities } = await gazetteer.search('bath', ['AU']);

  expect(cities[0]).toMatchObject({ name: 'Bath', countryCode: 'GB' });
});

test('any text is a valid query', async () => {
  const queries = fc.oneof(fc.string({ maxLength: 2000, size: 'max' }), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      expect((await gazetteer.search(query, [query])).venues.length).toBeLessThanOrEqual(20);
    }),
    { seed: 1 },
  );
});

test('findCitiesByKey lists namesakes by descending population', async () => {
  const citiesByKey = await gazetteer.findCitiesByKey(['portland']);

  expect(
    citiesByKey
      .get('portland')
      .slice(0, 2)
      .map((city) => city.regionCode),
  ).toEqual(['OR', 'ME']);
});

test('findVenuesByKey matches an alias but not a prefix', async () => {
  const venuesByKey = await gazetteer.findVenuesByKey(['Brixton Academy', 'Brixton'].map(getPlaceKey));

  expect([...venuesByKey.values()].flat().map((venue) => venue.name)).toEqual(['O2 Academy Brixton']);
});

test('a query of one letter does not open the connection', async () => {
  const openConnection = jest.fn(openEmptyConnection);

  await createGazetteer(openConnection).search('a.', []);

  expect(openConnection).not.toHaveBeenCalled();
});

test('concurrent searches share one connection', async () => {
  const openConnection = jest.fn(openEmptyConnection);
  const lazyGazetteer = createGazetteer(openConnection);

  await Promise.all([lazyGazetteer.search('ab', []), lazyGazetteer.search('abc', [])]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('the search after a failed open opens again', async () => {
  const lazyGazetteer = createGazetteer(
    jest.fn(openEmptyConnection).mockRejectedValueOnce(new Error('disk full')),
  );
  await expect(lazyGazetteer.search('ab', [])).rejects.toThrow('disk full');

  expect(await lazyGazetteer.search('ab', [])).toEqual({ venues: [], cities: [] });
});
