import { createPhotoMatcher } from '../../../src/services/photos/photoMatcher';
import { buildEventSummary } from '../../support/builders';
import { buildAsset, createPhotoContext, DEFAULT_SETTINGS, listPhotoUris } from './photoTestContext';

const DATES = ['2025-01-01', '2024-01-01', '2023-01-01'];
const [newEvent, oldEvent] = DATES.map((date) => buildEventSummary({ date }));

let context;
let matcher;
beforeEach(async () => {
  context = await createPhotoContext(DATES.map((date) => buildAsset(date, { takenAt: `${date}T20:00Z` })));
  matcher = createPhotoMatcher(context, () => {});
  matcher.restartScan(DEFAULT_SETTINGS);
});

const listReadAssetIds = () => context.photoLibrary.readAssetLocation.mock.calls.flat();

test('the newest event is matched first', async () => {
  await matcher.matchEvents([newEvent, oldEvent]);

  expect(listReadAssetIds()).toEqual(['2025-01-01', '2024-01-01']);
});

test('an event saved during the scan precedes newer events', async () => {
  await matcher.matchEvents([newEvent, { ...oldEvent, updatedAt: '2026-07-01T00:00:00.000Z' }]);

  expect(listReadAssetIds()).toEqual(['2024-01-01', '2025-01-01']);
});

test('after a save, only the changed event queries the library', async () => {
  await matcher.matchEvents([newEvent, oldEvent]);
  context.photoLibrary.listAssets.mockClear();

  await matcher.matchEvents([newEvent, { ...oldEvent, date: '2023-01-01' }]);

  expect(context.photoLibrary.listAssets).toHaveBeenCalledTimes(1);
  expect(await listPhotoUris(context, oldEvent)).toEqual(['2023-01-01']);
});

test('a restarted scan checks unchanged events again', async () => {
  await matcher.matchEvents([newEvent]);
  context.photoLibrary.assets.setValue([]);

  matcher.restartScan(DEFAULT_SETTINGS);
  await matcher.matchEvents([newEvent]);

  expect(await listPhotoUris(context, newEvent)).toEqual([]);
});

test('a new run replaces the current one', async () => {
  await Promise.all([matcher.matchEvents([newEvent]), matcher.matchEvents([oldEvent])]);

  expect(listReadAssetIds()).toEqual(['2024-01-01']);
});

test('the run after a library failure matches the remaining events', async () => {
  context.photoLibrary.listAssets.mockRejectedValueOnce(new Error('access revoked'));
  await matcher.matchEvents([newEvent]);

  await matcher.matchEvents([newEvent]);

  expect(await listPhotoUris(context, newEvent)).toEqual(['2025-01-01']);
});
