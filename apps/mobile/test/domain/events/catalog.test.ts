import { upsertCatalogEvent } from '../../../src/domain/events/catalog';
import { getEventTotals } from '../../../src/domain/events/eventRelations';
import { suggestArtists, suggestTourNames } from '../../../src/domain/events/suggestions';
import { buildArtist, buildEventSummary } from '../../support/builders';

const event = buildEventSummary({
  artists: [buildArtist('Juno Vale'), buildArtist('Valence')],
  tourName: 'Low Tide',
});
const catalog = { events: [event], artists: event.artists, venues: [event.venue] };

test('a saved event shares the artists and the venue that the catalog has', () => {
  const { events } = upsertCatalogEvent(catalog, { ...structuredClone(event), id: 'second' });

  expect(getEventTotals(events)).toEqual({
    eventCount: 2,
    artistCount: 2,
    venueCount: 1,
    cityCount: 1,
    countryCount: 1,
  });
});

test('a saved event replaces its previous version', () => {
  expect(upsertCatalogEvent(catalog, { ...event, note: 'Loud' }).events).toMatchObject([{ note: 'Loud' }]);
});

test('artists whose name starts with the query are suggested first', () => {
  expect(suggestArtists(catalog, 'val', []).map(({ record }) => record.name)).toEqual([
    'Valence',
    'Juno Vale',
  ]);
});

test('a selected artist is not suggested', () => {
  expect(suggestArtists(catalog, 'val', ['VALENCE'])).toMatchObject([{ record: { name: 'Juno Vale' } }]);
});

test.each([
  ['tide', ['Low Tide']],
  ['Low Tide', []],
  [' ', []],
])('the tour query "%s" suggests %j', (query, expected) => {
  expect(suggestTourNames(catalog, query)).toEqual(expected);
});
