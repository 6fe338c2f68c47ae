import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { buildVenueFields } from '../../support/builders';
import { injectInsertFault } from '../../support/databaseFaults';
import { createTestContext, insertTestEvent } from '../../support/testContext';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('the saved event is the one that the catalog loads', async () => {
  const event = await insertTestEvent(context, {
    note: "'); DROP TABLE events; --",
    rating: 4,
    cancelled: true,
  });

  expect((await loadCatalog(context.database)).events).toEqual([event]);
});

test('a festival with 200 artists keeps its billing order', async () => {
  const artistNames = Array.from({ length: 200 }, (_, index) => `Artist ${200 - index}`);

  const event = await insertTestEvent(context, { artistNames });

  expect(event.artists.map((artist) => artist.name)).toEqual(artistNames);
});

test('an artist is reused across letter case, spacing and Unicode composition', async () => {
  const firstEvent = await insertTestEvent(context, { artistNames: ['Björk'] });

  const secondEvent = await insertTestEvent(context, { artistNames: [' BJO\u0308RK '] });

  expect(secondEvent.artists).toEqual(firstEvent.artists);
});

test('an artist named twice is stored once', async () => {
  const event = await insertTestEvent(context, { artistNames: ['Okra Sun', 'okra sun'] });

  expect(event.artists).toMatchObject([{ name: 'Okra Sun' }]);
});

test('a venue with the same name within 500 m is reused', async () => {
  const firstEvent = await insertTestEvent(context);

  const secondEvent = await insertTestEvent(context, { venue: buildVenueFields({ lat: 53.543 }) });

  expect(secondEvent.venueId).toBe(firstEvent.venueId);
});

test('a venue with the same name beyond 500 m is separate', async () => {
  const firstEvent = await insertTestEvent(context);

  const secondEvent = await insertTestEvent(context, { venue: buildVenueFields({ lat: 53.546 }) });

  expect(secondEvent.venueId).not.toBe(firstEvent.venueId);
});

test('a reused venue takes the more precise position', async () => {
  await insertTestEvent(context, { venue: buildVenueFields({ locationPrecision: 'city' }) });

  await insertTestEvent(context, { venue: buildVenueFields({ lat: 53.541 }) });

  expect((await loadCatalog(context.database)).venues).toMatchObject([
    { lat: 53.541, locationPrecision: 'exact' },
  ]);
});

test('a failed event write stores no artist or venue', async () => {
  await injectInsertFault(context.database, 'events');

  await expect(insertTestEvent(context)).rejects.toThrow('disk full');

  expect(await loadCatalog(context.database)).toEqual({ events: [], artists: [], venues: [] });
});

test('an edit advances updatedAt when the clock has moved backwards', async () => {
  const event = await insertTestEvent(context);
  context.clock.advanceTime(-60_000);

  const editedEvent = await insertTestEvent(context, { openedEvent: event, rating: 5 });

  expect(Date.parse(editedEvent.updatedAt)).toBe(Date.parse(event.updatedAt) + 1);
});

test('characters that PostgreSQL rejects are removed', async () => {
  const event = await insertTestEvent(context, { note: 'a\0b\uD800c' });

  expect(event.note).toBe('abc');
});
