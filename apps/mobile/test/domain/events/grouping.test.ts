import { compareEventsNewestFirst } from '../../../src/domain/events/catalog';
import { flattenSections, groupEvents } from '../../../src/domain/events/grouping';
import { buildArtist, buildEventSummary, buildVenue } from '../../support/builders';

const [zinc, theBends, eclair] = ['zinc', 'The Bends', 'Éclair'].map((name) => buildArtist(name));
const hall = buildVenue();
const EVENTS = [
  buildEventSummary({ date: '2024-05-01', artists: [zinc, eclair], venue: buildVenue({ name: 'Attic' }) }),
  buildEventSummary({ date: '2023-06-10', artists: [zinc], venue: hall }),
  buildEventSummary({ date: '2023', artists: [theBends], venue: hall }),
];

test.each([
  ['year', 'count', ['2024: 1', '2023: 2']],
  ['venue', 'count', ['Harbour Hall: 2', 'Attic: 1']],
  ['venue', 'name', ['Attic: 1', 'Harbour Hall: 2']],
  ['artist', 'count', ['zinc: 2', 'The Bends: 1', 'Éclair: 1']],
  ['artist', 'name', ['The Bends: 1', 'Éclair: 1', 'zinc: 2']],
])('grouping by %s in %s order gives %j', (grouping, order, expected) => {
  const sections = groupEvents(EVENTS, grouping, order);

  expect(sections.map(({ title, events }) => `${title}: ${events.length}`)).toEqual(expected);
});

test('flattening reports the index of each header', () => {
  expect(flattenSections(groupEvents(EVENTS, 'venue', 'count')).headerIndexes).toEqual([0, 3]);
});

test('a partial date sorts after the full dates of its period', () => {
  const events = ['2023', '2022-12-31', '2023-06', '2023-06-01'].map((date) => buildEventSummary({ date }));

  expect(events.sort(compareEventsNewestFirst).map(({ date }) => date)).toEqual([
    '2023-06-01',
    '2023-06',
    '2023',
    '2022-12-31',
  ]);
});

test('of two events on one day, the one created later comes first', () => {
  const earlier = buildEventSummary({ createdAt: '2023-06-10T18:00:00.000Z' });
  const later = buildEventSummary({ createdAt: '2023-06-10T22:00:00.000Z' });

  expect([earlier, later].sort(compareEventsNewestFirst)).toEqual([later, earlier]);
});
