import { screen } from '@testing-library/react-native';
import { listButtonLabels, pressButton } from '../../support/interactions';
import { openEvent, PHOTO_LABEL } from './photoTestApp';

test('photos can be added while library access is denied', async () => {
  await openEvent({ access: 'denied', pickedUris: ['pick', 'pick'] });

  await pressButton('Add photos');

  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Manual', 'Photo 2, Manual']);
});

test('an unreadable pick is reported and the other is kept', async () => {
  await openEvent({ pickedUris: [null, 'pick'] });

  await pressButton('Add photos');

  expect(screen.getByText(/^1 photo couldn’t be added/)).toBeOnTheScreen();
  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Auto', 'Photo 2, Manual']);
});

test('a picker failure is reported', async () => {
  const { photoPicker } = await openEvent();
  photoPicker.pickImages.mockRejectedValue(new Error('picker failed'));

  await pressButton('Add photos');

  expect(screen.getByText('Couldn’t open the photo picker. Try again.')).toBeOnTheScreen();
});
