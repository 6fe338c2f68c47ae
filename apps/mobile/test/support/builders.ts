import { randomUUID } from 'node:crypto';
import { DEFAULT_EVENT_FIELDS } from '../../src/domain/events/eventFields';

export const TEST_TODAY = '2026-06-15';
/** Local noon of `TEST_TODAY`, so that the date is the same in every time zone. */
export const TEST_TIMESTAMP = new Date(`${TEST_TODAY}T12:00:00`).toISOString();

export function buildVenueFields(overrides = {}) {
  return {
    name: 'Harbour Hall',
    city: 'Hamburg',
    countryCode: 'DE',
    lat: 53.54,
    lng: 9.98,
    locationPrecision: 'exact',
    providerPlaceId: null,
    ...overrides,
  };
}

export function buildVenue(overrides = {}) {
  return { id: randomUUID(), ...buildVenueFields(overrides) };
}

export function buildArtist(name = 'Juno Vale') {
  return { id: randomUUID(), name };
}

export function buildEventDraft(overrides = {}) {
  return {
    ...DEFAULT_EVENT_FIELDS,
    date: '2023-06-10',
    artistNames: ['Juno Vale'],
    venue: buildVenueFields(),
    ...overrides,
  };
}

export function buildEventSummary({ artists = [buildArtist()], venue = buildVenue(), ...overrides } = {}) {
  return {
    ...DEFAULT_EVENT_FIELDS,
    id: randomUUID(),
    date: '2023-06-10',
    artists,
    artistIds: artists.map((artist) => artist.id),
    venue,
    venueId: venue.id,
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    syncState: 'local',
    ...overrides,
  };
}
