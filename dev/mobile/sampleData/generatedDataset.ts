import { upsertRows } from '../../../apps/mobile/src/database/bulkStatements';
import { createArtistRow } from '../../../apps/mobile/src/database/records/artistRepository';
import { createEventRow } from '../../../apps/mobile/src/database/records/eventRepository';
import { createVenueRow } from '../../../apps/mobile/src/database/records/venueRepository';
import type { ArtistRow, Database, EventRow, VenueRow } from '../../../apps/mobile/src/database/schema';
import { buildEventDate } from '../../../apps/mobile/src/domain/dates';
import { DEFAULT_EVENT_FIELDS } from '../../../apps/mobile/src/domain/events/eventFields';
import { createRandom, type Random } from './random';

export interface Dataset {
  artists: ArtistRow[];
  venues: VenueRow[];
  events: EventRow[];
}

export interface DatasetOptions {
  eventCount: number;
  seed?: number;
  /** `fan`: many artists at few venues. `musician`: few artists at many venues, with tours and setlists. */
  profile?: 'fan' | 'musician';
}

export const CREATED_AT = '2026-12-31T12:00:00.000Z';
const SYLLABLES = 'ka lo mi ra ven tor sel an dor fa gri hol jun mar nor ö pol qui sa té ul wen'.split(' ');
const COUNTRY_CODES = 'DE GB US NL FR ES IT SE DK NO PL CZ AT CH BE PT IE CA AU JP BR MX'.split(' ');

function generateName(random: Random, wordCount: number): string {
  return Array.from({ length: wordCount }, () => {
    const word = Array.from({ length: random.getInteger(2, 3) }, () => random.pickItem(SYLLABLES)).join('');
    return word.charAt(0).toUpperCase() + word.slice(1);
  }).join(' ');
}

function generateUniqueNames(random: Random, nameCount: number): string[] {
  const names = new Set<string>();
  while (names.size < nameCount) names.add(generateName(random, 2));
  return [...names];
}

function generateVenues(random: Random, venueCount: number): VenueRow[] {
  const cities = generateUniqueNames(random, Math.ceil(venueCount / 5)).map((city) => ({
    city,
    countryCode: random.pickItem(COUNTRY_CODES, 2),
    lat: random.getInteger(-40, 60),
    lng: random.getInteger(-125, 150),
  }));
  return generateUniqueNames(random, venueCount).map((name) => {
    const { city, countryCode, lat, lng } = random.pickItem(cities, 2);
    const position = { lat: lat + random.getFraction() / 10, lng: lng + random.getFraction() / 10 };
    return createVenueRow(
      random.generateId(),
      { name, city, countryCode, ...position, locationPrecision: 'exact', providerPlaceId: null },
      CREATED_AT,
    );
  });
}

/** With the `fan` profile, 10,000 events have 3,000 artists and 1,000 venues. */
export function generateDataset({ eventCount, seed = 1, profile = 'fan' }: DatasetOptions): Dataset {
  const random = createRandom(seed);
  const isFan = profile === 'fan';
  const artistNames = generateUniqueNames(random, Math.ceil(eventCount * (isFan ? 0.3 : 0.05)));
  const artists = artistNames.map((name) => createArtistRow(random.generateId(), name, CREATED_AT));
  const venues = generateVenues(random, Math.ceil(eventCount * (isFan ? 0.1 : 0.4)));
  const tourNames = generateUniqueNames(random, Math.ceil(eventCount / 25));

  function generateOptional<Value>(probability: number, generateValue: () => Value): Value | null {
    return random.getFraction() < probability ? generateValue() : null;
  }

  const events = Array.from({ length: eventCount }, () =>
    createEventRow(
      random.generateId(),
      {
        ...DEFAULT_EVENT_FIELDS,
        date: buildEventDate(
          random.getInteger(1990, 2026),
          random.getInteger(1, 12),
          random.getInteger(1, 28),
        ),
        role: random.getFraction() < (isFan ? 0.1 : 0.9) ? 'played' : 'attended',
        artistIds: Array.from({ length: random.getInteger(1, 3) }, () => random.pickItem(artists, 2).id),
        venueId: random.pickItem(venues, 2).id,
        tourName: generateOptional(isFan ? 0.2 : 0.9, () => random.pickItem(tourNames)),
        note: generateOptional(0.3, () => generateName(random, random.getInteger(3, 20))),
        rating: generateOptional(0.5, () => random.getInteger(1, 5)),
        companions: generateOptional(0.2, () => generateName(random, 1)),
        setlist: generateOptional(isFan ? 0.05 : 0.6, () => generateUniqueNames(random, 14).join('\n')),
        cancelled: random.getFraction() < 0.01,
      },
      CREATED_AT,
    ),
  );
  return { artists, venues, events };
}

export function insertDataset(database: Database, dataset: Dataset): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await upsertRows(transaction, 'artists', dataset.artists);
    await upsertRows(transaction, 'venues', dataset.venues);
    await upsertRows(transaction, 'events', dataset.events);
  });
}
