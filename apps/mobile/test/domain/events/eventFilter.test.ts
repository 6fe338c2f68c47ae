import { filterEventsByRole, hasBothRoles, searchEvents } from '../../../src/domain/events/eventFilter';
import { buildArtist, buildEventSummary, buildVenue } from '../../support/builders';

const playedEvent = buildEventSummary({
  role: 'played',
  artists: [buildArtist('Ferro'), buildArtist('Björk')],
  venue: buildVenue({ name: 'Attic', city: 'Łódź' }),
  tourName: 'Undertow',
  title: 'Dockfest',
  companions: 'Mira',
  note: 'Lost a shoe',
});
const EVENTS = [buildEventSummary(), playedEvent];

test.each(['bjork', 'attic', 'lodz', 'undertow', 'dockfest', 'mira', 'shoe', 'lodz ferro'])(
  'the query "%s" finds only its event',
  (query) => {
    expect(searchEvents(EVENTS, query)).toEqual([playedEvent]);
  },
);

test('a blank query keeps every event', () => {
  expect(searchEvents(EVENTS, ' ')).toEqual(EVENTS);
});

test('a token does not match across two fields', () => {
  expect(searchEvents(EVENTS, 'ferrobjork')).toEqual([]);
});

test('the role filter keeps events of that role', () => {
  expect(filterEventsByRole(EVENTS, 'played')).toEqual([playedEvent]);
});

test('hasBothRoles requires an event of each role', () => {
  expect([[], [playedEvent], EVENTS].map(hasBothRoles)).toEqual([false, false, true]);
});
