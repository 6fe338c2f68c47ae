import { buildVenueFields } from '../../support/builders';
import { insertTestEvent } from '../../support/testContext';
import { createImportContext, planLines } from './importTestContext';

const NO_POSITION = { lat: null, lng: null, locationPrecision: 'unknown' };
const PORTLAND_MAINE = { name: 'Hall', city: 'Portland', countryCode: 'US', lat: 43.65, lng: -70.26 };

let context;
beforeEach(async () => {
  context = await createImportContext();
});

/** `cells` holds the venue, city, region, country, latitude and longitude, separated by semicolons. */
async function resolveVenue(cells) {
  const plan = await planLines(context, [
    'Date;Artist;Venue;City;State;Country;Lat;Lng',
    `2019;Okra Sun;${cells}`,
  ]);
  return plan.readyEvents[0].draft.venue;
}

test.each([
  ['Hall;münchen', 'Munich', 11.6],
  ['Hall;München;Bayern;Deutschland', 'Munich', 11.6],
  ['Hall;Cologne', 'Köln', 7],
  ['Hall;Londres;;Royaume-Uni', 'London', -0.1],
  ['Hall;London, ON', 'London', -81.2],
  ['Hall;Portland', 'Portland', -122.7],
  ['Hall;portland maine', 'Portland', -70.3],
  ['Hall;50667 Köln', 'Köln', 7],
  ['Hall;NYC', 'New York City', -74],
  ['Hall;Portland ME', 'Portland', -70.3],
  ['Hall;Portland;Maine;USA', 'Portland', -70.3],
  ['Hall;Berlin, DE', 'Berlin', 13.4],
  ['Hall;Toronto, CA', 'Toronto', -79.4],
  ['Hall;Richmond, CA', 'Richmond', -122.3],
  ['Hall;Perth, WA', 'Perth', 115.9],
  ['Hall;Perth (Scotland)', 'Perth', -3.4],
  ['Hall;Athens, Georgia', 'Athens', -83.4],
  ['Hall;Boston, Mass.', 'Boston', -71.1],
  ['Hall;Washington, D.C.', 'Washington', -77],
  ['Hall;New York, NY', 'New York City', -74],
  ['Hall;Leeds, West Yorkshire', 'Leeds', -1.5],
  ['Hall;Leeds;;NA', 'Leeds', -1.5],
  ['Hall;Windhoek;;NA', 'Windhoek', 17.1],
  ['Hall, Leeds', 'Leeds', -1.5],
  ['Hall, New York', 'New York City', -74],
  ['Hall, Portland, ME, USA', 'Portland', -70.3],
])('%s is approximately in %s', async (cells, city, lng) => {
  expect(await resolveVenue(cells)).toMatchObject({
    name: 'Hall',
    city,
    lng: expect.closeTo(lng, 0),
    locationPrecision: 'city',
  });
});

test.each([
  ['Hall;Springfield', { city: 'Springfield', countryCode: null }],
  ['Hall;Springfield;;USA', { city: 'Springfield', countryCode: 'US' }],
  ['Hall;Cambridge', { city: 'Cambridge', countryCode: null }],
  ['Hall;Muc', { city: 'Muc' }],
  ['Hall;Stateline;;USA', { city: 'Stateline' }],
  ['Hall;Park City;;USA', { city: 'Park City' }],
  ['Hall;Valence', { city: 'Valence' }],
  ['Hall;Paris;;Germany', { city: 'Paris', countryCode: 'DE' }],
  ['Hall;Hamburg, IA', { city: 'Hamburg, IA', countryCode: 'US' }],
  ['Hall;Newport, Shropshire', { city: 'Newport, Shropshire', countryCode: null }],
  ['Crystal Ballroom;Portland, ND', { name: 'Crystal Ballroom' }],
  ['Roundhouse', { name: 'Roundhouse', city: null }],
  ['Bell, Book & Candle', { name: 'Bell, Book & Candle', city: null }],
  ['Hall, Tinyville, VT, USA', { name: 'Hall', city: 'Tinyville, VT', countryCode: 'US' }],
  ['TBA', { name: 'Unknown venue' }],
  ['Hall;;;;0;0', { name: 'Hall' }],
])('%s has no position', async (cells, expectedFields) => {
  expect(await resolveVenue(cells)).toMatchObject({ ...expectedFields, ...NO_POSITION });
});

test.each([
  ['the roundhouse;London', 'Roundhouse', 51.5],
  ['Brixton Academy;London', 'O2 Academy Brixton', 51.5],
  ['Fox Theater;Detroit', 'Fox Theatre', 42.3],
  ['Symphony Hall;Birmingham', 'Symphony Hall', 52.5],
  ['Barclays Center;Brooklyn, NY', 'Barclays Center', 40.7],
  ['Red Rocks;Morrison, CO', 'Red Rocks Amphitheatre', 39.7],
  ['Hall;Portland;;;43,65;-70,26', 'Hall', 43.65],
])('%s is exactly at %s', async (cells, name, lat) => {
  expect(await resolveVenue(cells)).toMatchObject({
    name,
    lat: expect.closeTo(lat, 1),
    locationPrecision: 'exact',
  });
});

test("a gazetteer venue's name in another city gets that city's position", async () => {
  expect(await resolveVenue('Roundhouse;Leeds')).toMatchObject({ city: 'Leeds', locationPrecision: 'city' });
});

test.each([
  ['The Harbour Hall;hamburg', {}],
  ['Harbour Hall', {}],
  ['Harbour Hall;Hamburg;;Germany', { countryCode: null, ...NO_POSITION }],
  ['Harbour Hall;Munich', { city: 'München', lat: 48.1, lng: 11.5 }],
  ['Hall;Portland', PORTLAND_MAINE],
  ['Roundhouse;London', { name: 'Roundhouse', city: 'London', countryCode: 'GB', ...NO_POSITION }],
  ['Elbphilharmonie;Hamburg', { name: 'Elphi', providerPlaceId: 'seed:hamburg-elbphilharmonie' }],
])("%s is the user's venue %j", async (cells, overrides) => {
  const event = await insertTestEvent(context, { venue: buildVenueFields(overrides) });

  expect((await resolveVenue(cells)).id).toBe(event.venueId);
});

test.each([
  ['Harbour Hall;Bremen', {}],
  ['Harbour Hall;;;;53.7;9.98', {}],
  ['Harbour Hall;Hamburg;;USA', {}],
  ['Hall;Portland, OR', PORTLAND_MAINE],
  ['Hall;Portland, ND', PORTLAND_MAINE],
  ['?', { name: 'Unknown venue' }],
])("%s is not the user's venue %j", async (cells, overrides) => {
  await insertTestEvent(context, { venue: buildVenueFields(overrides) });

  expect((await resolveVenue(cells)).id).toBeUndefined();
});

test("a row without a city means the file's only venue of that name", async () => {
  const plan = await planLines(context, ['Date,Artist,Venue,City', '2018,A,Hall,', '2019,B,Hall,Leeds']);

  expect(plan.readyEvents[0].draft.venue).toBe(plan.readyEvents[1].draft.venue);
});
