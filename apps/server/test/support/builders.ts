import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const RECORD_TIMESTAMP = '2026-06-15T12:00:00.000Z';

function buildRecord(fields) {
  return { id: randomUUID(), updatedAt: RECORD_TIMESTAMP, deleted: false, ...fields };
}

export function buildArtistRecord(overrides = {}) {
  return buildRecord({ name: 'Juno Vale', ...overrides });
}

export function buildVenueRecord(overrides = {}) {
  const position = {
    lat: 53.541234567890125,
    lng: -0.1,
    locationPrecision: 'exact',
    providerPlaceId: 'place-1',
  };
  return buildRecord({ name: 'Harbour Hall', city: 'Hamburg', countryCode: 'DE', ...position, ...overrides });
}

export function buildEventRecord(overrides = {}) {
  return buildRecord({
    date: '2023-06-10',
    endDate: '2023-06-12',
    role: 'played',
    artistIds: [randomUUID(), randomUUID()],
    venueId: randomUUID(),
    title: 'Harbour Days',
    tourName: 'Low Tide',
    note: null,
    rating: 4,
    companions: 'Mara',
    setlist: 'First\nSecond',
    cancelled: false,
    createdAt: RECORD_TIMESTAMP,
    ...overrides,
  });
}

export function buildPhotoRecord(overrides = {}) {
  return buildRecord({
    eventId: randomUUID(),
    source: 'manual',
    dismissed: false,
    createdAt: RECORD_TIMESTAMP,
    ...overrides,
  });
}

/** Returns a sharp pipeline; the caller chooses the format. */
export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
