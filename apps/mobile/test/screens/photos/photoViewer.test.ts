import { screen } from '@testing-library/react-native';
import { pressButton, pressDialogButton, setAppState } from '../../support/interactions';
import { launchApp } from '../../support/renderApp';
import { openEvent } from './photoTestApp';

let context;
beforeEach(async () => {
  context = await openEvent();
});

async function removePhoto(label) {
  await pressButton(label);
  await pressButton('Remove photo');
  await pressDialogButton('Remove');
}

test('paging continues from the last photo to the first', async () => {
  await pressButton('Add photos');
  await pressButton('Photo 2, Manual');

  await pressButton('Next photo');

  expect(screen.getByText('1 of 2 · Auto')).toBeOnTheScreen();
});

test('the confirmation says that the library is not changed', async () => {
  await pressButton('Photo 1, Auto');

  await pressButton('Remove photo');

  expect(screen.getByText('Nothing is deleted from your photo library.')).toBeOnTheScreen();
});

test('removing the last of two photos shows the other', async () => {
  await pressButton('Add photos');

  await removePhoto('Photo 2, Manual');

  expect(screen.getByText('1 of 1 · Auto')).toBeOnTheScreen();
});

test('removing the only photo returns to the event', async () => {
  await removePhoto('Photo 1, Auto');

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('a removed automatic photo stays absent after a restart', async () => {
  await removePhoto('Photo 1, Auto');

  screen.unmount();
  await launchApp(context);
  await pressButton(/^Juno Vale, Harbour Hall/);

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('a photo whose file has not been downloaded says so', async () => {
  await pressButton('Add photos');
  await context.database.updateTable('photos').set({ filePath: null }).execute();
  await setAppState('active');

  await pressButton('Photo 2, Manual, not on this phone yet');

  expect(screen.getByText('This photo isn’t on this phone yet.')).toBeOnTheScreen();
});
