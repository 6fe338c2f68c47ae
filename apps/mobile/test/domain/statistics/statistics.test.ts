import fc from 'fast-check';
import { addDays } from '../../../src/domain/dates';
import { compareEventsNewestFirst } from '../../../src/domain/events/catalog';
import { computeStatistics } from '../../../src/domain/statistics/statistics';
import { UNFILTERED } from '../../../src/domain/statistics/statisticsFilter';
import { buildArtist, buildEventSummary, buildVenue, TEST_TODAY } from '../../support/builders';
import { assertProperty } from '../../support/properties';

const ARTISTS = [...'ABCDEFGH'].map((name) => buildArtist(name));
const VENUES = [
  ['Hamburg', 'DE'],
  ['HAMBURG', 'DE'],
  ['Berlin', 'DE'],
  ['Berlin', 'US'],
  [null, 'NO'],
  [null, null],
].map(([city, countryCode]) => buildVenue({ city, countryCode }));

const eventArbitrary = fc.record({
  date: fc
    .tuple(fc.integer({ min: -2000, max: 200 }), fc.constantFrom(10, 10, 7, 4))
    .map(([dayCount, length]) => addDays(TEST_TODAY, dayCount).slice(0, length)),
  role: fc.constantFrom('attended', 'played'),
  cancelled: fc.constantFrom(false, false, false, true),
  artists: fc.shuffledSubarray(ARTISTS, { minLength: 1, maxLength: 3 }),
  venue: fc.constantFrom(...VENUES),
});
const filterArbitrary = fc.record({
  year: fc.constantFrom(null, null, 2024, 2026),
  role: fc.constantFrom('all', 'attended', 'played'),
});

function computeFromFields(eventFields, filter = UNFILTERED) {
  return computeStatistics(
    eventFields.map(buildEventSummary).sort(compareEventsNewestFirst),
    filter,
    TEST_TODAY,
  );
}

/** Passes the statistics, the naively selected events, and those events without the year filter. */
function compareWithNaiveCount(assertEqual) {
  assertProperty(
    fc.array(eventArbitrary, { maxLength: 50, size: 'max' }),
    filterArbitrary,
    (allEvents, filter) => {
      const history = allEvents.filter(
        ({ date, role, cancelled }) =>
          !cancelled && Date.parse(date) < Date.parse(TEST_TODAY) && ['all', role].includes(filter.role),
      );
      const events = history.filter(({ date }) => date.startsWith(filter.year ?? ''));
      assertEqual(computeFromFields(allEvents, filter), events, history);
    },
  );
}

function countKeys(events, getKeys) {
  const counts = {};
  for (const key of events.flatMap(getKeys)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

function getEntryCounts(entries, keyName) {
  return Object.fromEntries(
    entries.filter(({ events }) => events.length > 0).map((entry) => [entry[keyName], entry.events.length]),
  );
}

test.each([
  ['artists', 'artistCount', ({ artists }) => artists.map(({ id }) => id)],
  ['venues', 'venueCount', ({ venue }) => venue.id],
  [
    'cities',
    'cityCount',
    ({ venue }) => (venue.city ? `${venue.city.toLowerCase()}\n${venue.countryCode}` : []),
  ],
  ['countries', 'countryCount', ({ venue }) => venue.countryCode ?? []],
])('the ranking of %s and %s equal a naive count', (type, totalName, getKeys) => {
  compareWithNaiveCount(({ rankings, totals }, events) => {
    const expectedCounts = countKeys(events, getKeys);

    expect(getEntryCounts(rankings[type], 'key')).toEqual(expectedCounts);
    expect(rankings[type].map((entry) => entry.events.length)).toEqual(
      Object.values(expectedCounts).sort((first, second) => second - first),
    );
    expect(totals).toMatchObject({
      eventCount: events.length,
      [totalName]: Object.keys(expectedCounts).length,
    });
  });
});

test.each([
  ['year', ({ date }) => new Date(date).getUTCFullYear()],
  ['month', ({ date }) => (date.length >= 7 ? new Date(date).getUTCMonth() + 1 : [])],
  ['weekday', ({ date }) => (date.length === 10 ? new Date(date).getUTCDay() : [])],
])('events per %s equal a naive count', (period, getKeys) => {
  compareWithNaiveCount((statistics, events) => {
    expect(getEntryCounts(statistics[`${period}s`], period)).toEqual(countKeys(events, getKeys));
  });
});

test('countries per year equal a naive count', () => {
  compareWithNaiveCount(({ years }, events) => {
    for (const { year, countryCount } of years) {
      const yearEvents = events.filter(({ date }) => date.startsWith(year));
      expect(countryCount).toBe(new Set(yearEvents.flatMap(({ venue }) => venue.countryCode ?? [])).size);
    }
  });
});

test('new artists per year equal a naive count that includes earlier years', () => {
  compareWithNaiveCount(({ years }, _, history) => {
    const countArtistsUntil = (year) =>
      new Set(history.filter(({ date }) => parseInt(date) <= year).flatMap(({ artists }) => artists)).size;

    for (const { year, newArtistCount } of years)
      expect(newArtistCount).toBe(countArtistsUntil(year) - countArtistsUntil(year - 1));
  });
});

test('years without events are included between the first and the last', () => {
  expect(computeFromFields([{ date: '1981' }, { date: '2025' }]).years).toHaveLength(45);
});

test('the milestones of a selected year are numbered over all years', () => {
  const events = Array.from({ length: 100 }, (_, index) => ({ date: addDays('2022-11-01', index) }));

  expect(computeFromFields(events, { year: 2023, role: 'all' }).milestones).toMatchObject([
    { ordinal: 100, event: { date: '2023-02-08' } },
  ]);
});

test.each([
  [
    [4, null, 2, 4],
    [4, 4],
  ],
  [[null], []],
])('of the ratings %j, the best are %j', (ratings, expected) => {
  const { bestRatedEvents } = computeFromFields(ratings.map((rating) => ({ rating })));

  expect(bestRatedEvents.map(({ rating }) => rating)).toEqual(expected);
});
