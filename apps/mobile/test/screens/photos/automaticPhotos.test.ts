import { screen } from '@testing-library/react-native';
import { loadPreferences } from '../../../src/services/preferences';
import { buildVenueFields } from '../../support/builders';
import {
  advanceTimers,
  emitEvent,
  fillField,
  listButtonLabels,
  openTab,
  pressButton,
  pressDialogButton,
  setAppState,
  waitUntilIdle,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openEvent, PHOTO_LABEL } from './photoTestApp';

test('granting access attaches only the photo taken near the venue', async () => {
  await openEvent({ access: 'undetermined' });

  await pressButton('Find my photos');
  await pressDialogButton('Allow');

  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Auto']);
});

test('denied access shows a banner that leads to the system settings', async () => {
  await openEvent({ access: 'denied' });

  await pressButton('Open Settings');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByText('System settings')).toBeOnTheScreen();
});

test('access granted in the system settings applies on return to the app', async () => {
  const { photoLibrary } = await openEvent({ access: 'denied' });
  photoLibrary.permission.getStatus = async () => 'granted';

  await setAppState('active');

  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Auto']);
});

test('with limited access, a newly selected photo is attached', async () => {
  await openEvent({ access: 'limited' });

  await pressButton('Select more photos');
  await advanceTimers(1000);
  await waitUntilIdle();

  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Auto']);
});

test('matching can be turned on from its banner', async () => {
  await openEvent({ preferences: { autoPhotos: false } });
  expect(listButtonLabels(PHOTO_LABEL)).toEqual([]);

  await pressButton('Turn on');

  expect(listButtonLabels(PHOTO_LABEL)).toEqual(['Photo 1, Auto']);
});

test('a venue without a position leads to its editor', async () => {
  await openEvent({
    event: { venue: buildVenueFields({ lat: null, lng: null, locationPrecision: 'unknown' }) },
  });

  await pressButton('Set the position');

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Harbour Hall');
});

test('a partial date suggests manual photos', async () => {
  await openEvent({ event: { date: '2023-06' } });

  expect(screen.getByText('Add the ticket, a poster or any other photo.')).toBeOnTheScreen();
});

test('saving another date removes the photos of the previous one', async () => {
  await openEvent();

  await pressButton('Edit');
  await fillField('Date', '2023-07-01');
  await pressButton('Save');

  expect(screen.getByText('Photos taken that day within 50 km of the venue appear here.')).toBeOnTheScreen();
});

test('a photo deleted from the library leaves no tile', async () => {
  const { photoLibrary } = await openEvent();

  photoLibrary.assets.setValue([]);
  await advanceTimers(1000);
  await waitUntilIdle();

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('a smaller radius removes the photos beyond it', async () => {
  await renderApp({ events: [{}], device: { photos: 'granted' } });
  await openTab('Settings');

  await emitEvent(screen.getByLabelText('Distance from the venue in kilometres'), 'valueChange', 2);
  await advanceTimers(300);
  await openTab('Concerts');
  await pressButton(/^Juno Vale, Harbour Hall/);

  expect(screen.getByText('Photos taken that day within 2 km of the venue appear here.')).toBeOnTheScreen();
});

test('the switch in Settings turns matching off', async () => {
  const context = await renderApp();
  await openTab('Settings');

  await emitEvent(screen.getByLabelText('Attach photos automatically'), 'valueChange', false);

  expect(await loadPreferences(context)).toMatchObject({ autoPhotos: false });
});

test.each([
  ['undetermined', /^Allow photo access/, 'Allow access to your photos?'],
  ['denied', /^Photo access is off/, 'System settings'],
])('Settings offers the next step for %s access', async (photos, rowName, expectedTitle) => {
  await renderApp({ device: { photos } });
  await openTab('Settings');

  await pressButton(rowName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
