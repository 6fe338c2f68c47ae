import { addDays, getYear } from '../../../apps/mobile/src/domain/dates';
import { DEFAULT_EVENT_FIELDS } from '../../../apps/mobile/src/domain/events/eventFields';
import type { EventDraft, IsoDate, VenueFields } from '../../../apps/mobile/src/domain/records';
import { createRandom } from './random';
import { APPROXIMATE_VENUE, SAMPLE_VENUES as VENUES, VENUE_WITHOUT_POSITION } from './sampleVenues';

// The artists, tours, notes and songs are invented and model-written.
const ARTIST_NAMES = (
  'The Night Ferries, Juno Vale, Saltwater Radio, Okra Sun, Polar Choir, Möwenchor, Glass Country, Velvet Antenna, ' +
  'Mira + the Engines, Paper Harbour, Lumen Drift, Søren Aske, Tin Orchard, Copper Foxes, Ada Marsh, Slow Meridian, ' +
  'Neon Pastoral, Hollow Pines, Kite Season, Ines Varga, Static Bloom, Low Orbit Club, Ferro, Winter Arcade, ' +
  'Dune Letters, Cassette Park, Odile Noor, Brass Lantern, Quiet Motors, Yuna Okabe'
).split(', ');
const SUPPORT_NAME_PARTS = [
  'Amber Distant Early Gentle Indigo Minor Northern Plastic Rusty Sunday'.split(' '),
  'Atlas Cranes Ferns Harbours Kiosk Lamps Postcards Signals Tides Weather'.split(' '),
];
const NOTES = [
  'Front row, right by the bass amp. Ears rang for two days.',
  'The power went out, so they finished the set acoustic.',
  'Missed the last train. Worth it.',
  'They played the first album from start to finish.',
];
const COMPANIONS = ['Hanna', 'Jonas and Mia', 'My sister', 'Tom'];
const SETLIST =
  'Low Tide\nHarbour Lights\nSleeper Train\nNorth of Here\nSalt\nEvery Ferry Home\nLanterns\nUndertow';
const TOUR_STOPS = [
  VENUES.vega,
  VENUES.tempodrom,
  VENUES.lucerna,
  VENUES.arena,
  VENUES.alcatraz,
  VENUES.cigale,
  VENUES.ancienneBelgique,
  VENUES.paradiso,
];

export function createDraft(
  date: string,
  artistNames: string[],
  venue: VenueFields,
  fields: Partial<EventDraft> = {},
): EventDraft {
  return { ...DEFAULT_EVENT_FIELDS, date, artistNames, venue, ...fields };
}

function createEarlierEvents(today: IsoDate): EventDraft[] {
  const random = createRandom(7);
  return Array.from({ length: 130 }, () => {
    const date = addDays(today, -Math.round(200 + random.getFraction() ** 1.35 * 4100));
    const venue = random.pickItem(Object.values(VENUES), 2);
    if (random.getFraction() < 0.06) return createDraft(date, ['Marlow Quartet'], venue, { role: 'played' });

    const artistNames = [random.pickItem(ARTIST_NAMES, 1.6)];
    if (random.getFraction() < 0.5)
      artistNames.push(SUPPORT_NAME_PARTS.map((words) => random.pickItem(words)).join(' '));
    return createDraft(date, artistNames, venue, {
      rating: random.getFraction() < 0.6 ? random.getInteger(3, 5) : null,
      note: random.getFraction() < 0.25 ? random.pickItem(NOTES) : null,
      companions: random.getFraction() < 0.4 ? random.pickItem(COMPANIONS) : null,
    });
  });
}

/** 150 events over the 12 years before `today`, two of them planned. */
export function createSampleEvents(today: IsoDate): EventDraft[] {
  const getDate = (dayOffset: number): IsoDate => addDays(today, dayOffset);
  const tourFields = { role: 'played', tourName: 'Four Strings North' } as const;
  return [
    createDraft(getDate(68), ['Okra Sun', 'Ferro'], VENUES.knust),
    createDraft(getDate(12), ['Polar Choir'], VENUES.paradiso),
    createDraft(getDate(-28), ['The Night Ferries', 'Juno Vale'], VENUES.freiheit, {
      tourName: 'Low Tide Tour',
      rating: 5,
      companions: 'Hanna and Jonas',
      note: 'Second encore, unplugged, from the balcony. Walked home along the water.',
      setlist: SETLIST,
    }),
    createDraft(getDate(-42), ['Marlow Quartet'], VENUES.elbphilharmonie, tourFields),
    createDraft(getDate(-63), ['Juno Vale'], VENUES.roundhouse, { rating: 4 }),
    createDraft(getDate(-82), ['Saltwater Radio'], VENUES.vega, { cancelled: true }),
    createDraft(getDate(-147), ARTIST_NAMES.slice(2, 11), VENUES.stadtpark, {
      title: 'Dockside Festival',
      endDate: getDate(-145),
      rating: 5,
    }),
    createDraft(getDate(-160), ['Ada Marsh'], VENUE_WITHOUT_POSITION),
    createDraft(getDate(-171), ['Tin Orchard'], APPROXIMATE_VENUE, { rating: 3 }),
    createDraft(getDate(-178), ['Søren Aske'], VENUES.astra),
    ...TOUR_STOPS.map((venue, index) =>
      createDraft(getDate(-260 + index * 2), ['Marlow Quartet'], venue, tourFields),
    ),
    ...createEarlierEvents(today),
    createDraft(`${getYear(today) - 11}-03`, ['Glass Country'], VENUES.fabrik),
    createDraft(`${getYear(today) - 12}`, ['Möwenchor'], VENUES.knust, {
      note: 'The first one. No idea which month.',
    }),
  ];
}
