import { screen } from '@testing-library/react-native';
import { createFakeAsset } from '../../../../../dev/mobile/fakes/photos/fakePhotoLibrary';
import { buildVenueFields } from '../../support/builders';
import {
  emitEvent,
  getButton,
  listButtonLabels,
  pressButton,
  pressDialogButton,
  pressElement,
  setAppState,
} from '../../support/interactions';
import { openEvent, PHOTO_LABEL } from './photoTestApp';

test('a selection of automatic and manual photos is removed together', async () => {
  await openEvent();
  await pressButton('Add photos');

  await emitEvent(getButton('Photo 1, Auto'), 'longPress');
  await pressElement(screen.getByRole('checkbox', { name: 'Photo 2, Manual' }));
  await pressButton('Remove 2 photos');
  await pressDialogButton('Remove');

  expect(screen.getByText('No photos left')).toBeOnTheScreen();
});

test('a tile opens the viewer after selection mode ends', async () => {
  await openEvent();
  await pressButton('Select');

  await pressButton('Done');
  await pressButton('Photo 1, Auto');

  expect(screen.getByText('1 of 1 · Auto')).toBeOnTheScreen();
});

test('a grid of 300 photos mounts a bounded number of tiles', async () => {
  const { photoLibrary } = await openEvent();
  photoLibrary.assets.setValue(
    Array.from({ length: 300 }, (_, index) =>
      createFakeAsset(`asset-${index}`, '2023-06-10T20:00Z', buildVenueFields()),
    ),
  );
  await setAppState('active');

  await pressButton('See all 300');

  expect(listButtonLabels(PHOTO_LABEL)).toContain('Photo 7, Auto');
  expect(listButtonLabels(PHOTO_LABEL).length).toBeLessThan(100);
});
