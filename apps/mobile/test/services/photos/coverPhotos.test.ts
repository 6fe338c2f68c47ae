import { listCoverPhotoUris, listEventPhotos } from '../../../src/services/photos/listPhotos';
import { matchPhotos } from '../../../src/services/photos/matchPhotos';
import { addManualPhotos, removePhotos } from '../../../src/services/photos/photoEditing';
import { buildEventSummary } from '../../support/builders';
import { buildAsset, createPhotoContext, DEFAULT_SETTINGS } from './photoTestContext';

const event = buildEventSummary();

let context;
beforeEach(async () => {
  context = await createPhotoContext([
    buildAsset('breakfast', { takenAt: '2023-06-10T08:00+02:00', lat: 53.7 }),
    buildAsset('stage'),
  ]);
  await addManualPhotos(context, event.id, ['pick']);
  await matchPhotos(context, [event], DEFAULT_SETTINGS);
});

const getCoverUri = async () => (await listCoverPhotoUris(context)).get(event.id);

test('the cover is the automatic photo taken nearest the venue', async () => {
  expect(await getCoverUri()).toBe('stage');
});

test('a dismissed photo is not the cover', async () => {
  const [, stagePhoto] = await listEventPhotos(context, event.id);

  await removePhotos(context, event.id, [stagePhoto]);

  expect(await getCoverUri()).toBe('breakfast');
});

test('without library access, the cover is the manual photo', async () => {
  context.photoLibrary.permission.getStatus = async () => 'denied';

  expect(await getCoverUri()).toContain('photos/signed-out/');
});
