import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryGazetteer } from '../../../../dev/import/nodeGazetteer';
import { readCities } from '../../scripts/gazetteer/geonames';
import { readVenueFile } from '../../scripts/gazetteer/venueCsv';
import { writeGazetteer } from '../../scripts/gazetteer/writeGazetteer';
import { SEED_PATH } from '../database/gazetteer/testGazetteer';

const cities = readCities().filter((city) => city.countryCode === 'DE');
const directory = mkdtempSync(path.join(tmpdir(), 'gazetteer-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

function buildVenueRecord(overrides = {}) {
  const position = { city: 'Hamburg', countryCode: 'DE', lat: 53.54, lng: 9.98 };
  return { id: 'first:1', name: 'Harbour Hall', aliases: [], ...position, ...overrides };
}

async function searchVenues(records, query) {
  return (await createTemporaryGazetteer(cities, records).search(query, [])).venues;
}

test('two builds write the same bytes', () => {
  const [firstBytes, secondBytes] = ['first.db', 'second.db'].map((fileName) => {
    writeGazetteer(path.join(directory, fileName), cities, readVenueFile(SEED_PATH));
    return readFileSync(path.join(directory, fileName));
  });

  expect(firstBytes.equals(secondBytes)).toBe(true);
});

test('the seed file has no duplicate venues', () => {
  const venues = readVenueFile(SEED_PATH);

  expect(writeGazetteer(path.join(directory, 'seed.db'), [], venues).venueCount).toBe(venues.length);
});

test.each(['harbour', 'hafenhalle'])('a venue in two files appears once for "%s"', async (query) => {
  const duplicate = buildVenueRecord({
    id: 'second:1',
    name: 'Hafenhalle',
    aliases: ['The Harbour Hall'],
    lat: 53.542,
  });

  const venues = await searchVenues([buildVenueRecord(), duplicate], query);

  expect(venues.map((venue) => venue.id)).toEqual(['first:1']);
});

test('distant namesakes stay separate', async () => {
  const namesake = buildVenueRecord({ id: 'second:1', lat: 53.6 });

  expect(await searchVenues([buildVenueRecord(), namesake], 'harbour')).toHaveLength(2);
});

test('a venue without a city gets the city at its position', async () => {
  const [venue] = await searchVenues([buildVenueRecord({ city: '' })], 'harbour');

  expect(venue.city).toBe('Hamburg');
});

test("a venue's city gets the spelling of the city's own row", async () => {
  const [venue] = await searchVenues(
    [buildVenueRecord({ city: 'München', lat: 48.1, lng: 11.6 })],
    'harbour',
  );

  expect(venue.city).toBe('Munich');
});

test('a blank coordinate fails with its row and column', () => {
  const filePath = path.join(directory, 'invalid.csv');
  writeFileSync(
    filePath,
    'id,name,aliases,kind,lat,lng,city,country_code,source\na,Hall,,club,,9,Kiel,DE,test\n',
  );

  expect(() => readVenueFile(filePath)).toThrow(/invalid\.csv, row 2:.*at lat/s);
});
