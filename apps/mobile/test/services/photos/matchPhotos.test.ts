import { listEventPhotos } from '../../../src/services/photos/listPhotos';
import { matchPhotos } from '../../../src/services/photos/matchPhotos';
import { addManualPhotos, removePhotos } from '../../../src/services/photos/photoEditing';
import { buildEventSummary, buildVenue } from '../../support/builders';
import { setTimeZone } from '../../support/timeZone';
import { buildAsset, createPhotoContext, DEFAULT_SETTINGS, listPhotoUris } from './photoTestContext';

const EVENT = buildEventSummary();

async function matchEvent(context, eventChanges = {}, settings = {}) {
  await matchPhotos(context, [{ ...EVENT, ...eventChanges }], { ...DEFAULT_SETTINGS, ...settings });
  return listPhotoUris(context, EVENT);
}

test.each([
  ['2023-06-09T23:59:59', null, 0],
  ['2023-06-10T00:00:00', null, 1],
  ['2023-06-11T05:59:59', null, 1],
  ['2023-06-11T06:00:00', null, 0],
  ['2023-06-13T05:59:59', '2023-06-12', 1],
  ['2023-06-13T06:00:00', '2023-06-12', 0],
])(
  'a photo of %s and an event from 10 June with endDate=%s give %i matches',
  async (localTime, endDate, expectedCount) => {
    const context = await createPhotoContext([buildAsset('photo', { takenAt: `${localTime}+02:00` })]);

    expect(await matchEvent(context, { endDate })).toHaveLength(expectedCount);
  },
);

test('a 21:30 photo from Los Angeles matches on a phone in Berlin', async () => {
  setTimeZone('Europe/Berlin');
  const losAngeles = { lat: 34.11, lng: -118.34 };
  const context = await createPhotoContext([
    buildAsset('that night', { takenAt: '2023-06-10T21:30-07:00', ...losAngeles }),
    buildAsset('the night before', { takenAt: '2023-06-09T21:30-07:00', ...losAngeles }),
  ]);

  expect(await matchEvent(context, { venue: buildVenue(losAngeles) })).toEqual(['that night']);
});

test('only photos with a location within the radius match', async () => {
  const context = await createPhotoContext([
    buildAsset('49.9 km', { lat: 53.989 }),
    buildAsset('50.1 km', { lat: 53.991 }),
    buildAsset('screenshot', { lat: null }),
  ]);

  expect(await matchEvent(context)).toEqual(['49.9 km']);
});

test.each([
  ['another date', { date: '2023-07-01' }, {}],
  ['a partial date', { date: '2023-06' }, {}],
  ['a cancellation', { cancelled: true }, {}],
  ['another venue', { venue: buildVenue({ lat: 48 }) }, {}],
  ['a venue without a position', { venue: buildVenue({ lat: null, lng: null }) }, {}],
  ['a smaller radius', {}, { photoRadiusKm: 2 }],
])('%s removes the match and keeps the manual photo', async (_, eventChanges, settings) => {
  const context = await createPhotoContext([buildAsset('3 km', { lat: 53.567 })]);
  await addManualPhotos(context, EVENT.id, ['pick']);
  const [, manualUri] = await matchEvent(context);

  expect(await matchEvent(context, eventChanges, settings)).toEqual([manualUri]);
});

test('a dismissal outlasts a change of the date and its reversal', async () => {
  const context = await createPhotoContext([
    buildAsset('dismissed'),
    buildAsset('kept', { takenAt: '2023-06-10T23:00Z' }),
  ]);
  await matchEvent(context);
  const [firstPhoto] = await listEventPhotos(context, EVENT.id);

  await removePhotos(context, EVENT.id, [firstPhoto]);
  await matchEvent(context, { date: '2023-07-01' });

  expect(await matchEvent(context)).toEqual(['kept']);
});

test.each([true, false])(
  'a photo deleted from the library loses its match with autoPhotos=%s',
  async (autoPhotos) => {
    const context = await createPhotoContext([buildAsset('deleted'), buildAsset('kept')]);
    await matchEvent(context);

    context.photoLibrary.assets.setValue([buildAsset('kept')]);

    expect(await matchEvent(context, {}, { autoPhotos })).toEqual(['kept']);
  },
);

test('with matching off, a new photo is not added', async () => {
  const context = await createPhotoContext([buildAsset('old')]);
  await matchEvent(context);

  context.photoLibrary.assets.setValue([buildAsset('old'), buildAsset('new')]);

  expect(await matchEvent(context, {}, { autoPhotos: false })).toEqual(['old']);
});

test('locations are read once, and only inside the window', async () => {
  const context = await createPhotoContext([
    buildAsset('inside'),
    buildAsset('screenshot', { lat: null }),
    buildAsset('outside', { takenAt: '2023-06-11T07:00+02:00' }),
  ]);

  await matchEvent(context);
  await matchEvent(context);

  expect(context.photoLibrary.readAssetLocation.mock.calls).toEqual([['inside'], ['screenshot']]);
});

test('an unreadable photo is skipped until the next run', async () => {
  const context = await createPhotoContext([buildAsset('first'), buildAsset('second')]);
  context.photoLibrary.readAssetLocation.mockRejectedValueOnce(new Error('unreadable'));

  expect(await matchEvent(context)).toEqual(['second']);
  expect(await matchEvent(context)).toHaveLength(2);
});

test('a repeated run reports no change', async () => {
  const context = await createPhotoContext([buildAsset('photo', { lat: 53.567 })]);

  expect(await matchPhotos(context, [EVENT], DEFAULT_SETTINGS)).toBe(true);
  expect(await matchPhotos(context, [EVENT], DEFAULT_SETTINGS)).toBe(false);
});

test('a location that is added to a photo later is read', async () => {
  const context = await createPhotoContext([buildAsset('photo', { lat: null })]);
  await matchEvent(context);

  context.photoLibrary.assets.setValue([{ ...buildAsset('photo'), modifiedAtMs: Date.parse('2024-01-01') }]);

  expect(await matchEvent(context)).toEqual(['photo']);
});
