import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTimers,
  getButton,
  listButtonLabels,
  pressButton,
  pressDialogButton,
  setAppState,
} from '../../support/interactions';
import { openMap } from './mapTestApp';

const VENUE_LABEL = / km · /;
/** The device stands at 53° N, 10° E and faces north. A degree of latitude is 111.2 km. */
const NORTH_40_KM = { name: 'North Hall', lat: 53.36, lng: 10 };
const NORTH_150_KM = { name: 'Far Hall', lat: 54.35, lng: 10 };
const EAST_20_KM = { name: 'East Hall', lat: 53, lng: 10.3 };

beforeEach(() => {
  AppState.currentState = 'active';
});

function trackWatches(device, methodName, activeWatches) {
  const startWatching = device[methodName];
  device[methodName] = (...listeners) => {
    const stopWatching = startWatching(...listeners);
    activeWatches.add(stopWatching);
    return () => {
      activeWatches.delete(stopWatching);
      stopWatching();
    };
  };
}

async function openAr({ venues = [NORTH_40_KM], ...device } = {}) {
  const context = await openMap(venues, {
    camera: 'granted',
    location: 'granted',
    lat: 53,
    lng: 10,
    heading: 0,
    ...device,
  });
  const activeWatches = new Set();
  trackWatches(context.compass, 'watchHeading', activeWatches);
  trackWatches(context.location, 'watchPosition', activeWatches);
  await pressButton('AR view');

  const countActiveDevices = () =>
    activeWatches.size + screen.queryAllByTestId('camera', { includeHiddenElements: true }).length;
  return { ...context, countActiveDevices };
}

test('only venues within 100 km are labelled', async () => {
  await openAr({ venues: [NORTH_40_KM, NORTH_150_KM] });

  expect(listButtonLabels(VENUE_LABEL)).toEqual(['North Hall, 40 km · 1 concert']);
});

test('each permission is explained before it is requested', async () => {
  await openAr({ camera: 'undetermined', location: 'undetermined' });

  for (const title of ['See your venues around you', 'Where are you standing?']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton('Continue');
    await pressDialogButton('Allow');
  }

  expect(getButton(/^North Hall/)).toBeOnTheScreen();
});

test.each([
  ['camera', 'Camera access is off'],
  ['location', 'Location access is off'],
])('denied %s access leads to the system settings', async (deviceName, expectedTitle) => {
  await openAr({ [deviceName]: 'denied' });

  await pressButton('Open Settings');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('System settings')).toBeOnTheScreen();
});

test.each([
  ['Location services are off', { gps: 'off' }],
  ['Finding your position', { gps: 'searching' }],
  ['The compass needs calibrating', { compass: 'uncalibrated' }],
  ['No venues within 100 km', { venues: [NORTH_150_KM] }],
])('the state "%s" is shown', async (expectedText, options) => {
  await openAr(options);

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('a failed position can be requested again', async () => {
  const { location } = await openAr({ gps: 'failing' });
  location.watchPosition = () => () => {};

  await pressButton('Try again');

  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
});

test('a compass without readings is reported after a timeout', async () => {
  await openAr({ compass: 'unavailable' });

  await advanceTimers(4000);

  expect(screen.getByText(/^This phone has no working compass/)).toBeOnTheScreen();
});

test('distances refresh within a second', async () => {
  const { location } = await openAr();

  location.position.setValue({ lat: 53.09, lng: 10 });
  await advanceTimers(1000);

  expect(listButtonLabels(VENUE_LABEL)).toEqual(['North Hall, 30 km · 1 concert']);
});

test('labels and off-screen indicators follow the heading', async () => {
  const { compass } = await openAr({ venues: [NORTH_40_KM, EAST_20_KM] });
  expect(screen.getByLabelText('1 venue to the right')).toBeOnTheScreen();

  act(() => compass.heading.setValue(90));

  expect(listButtonLabels(VENUE_LABEL)).toEqual(['East Hall, 20 km · 1 concert']);
  expect(screen.getByLabelText('1 venue to the left')).toBeOnTheScreen();
});

test("the camera and both sensors stop while a label's venue is open", async () => {
  const { countActiveDevices } = await openAr();

  await pressButton(/^North Hall/);

  expect(screen.getByRole('heading', { name: 'North Hall' })).toBeOnTheScreen();
  expect(countActiveDevices()).toBe(0);
});

test('the camera and both sensors run only in the foreground', async () => {
  const { countActiveDevices } = await openAr();

  await setAppState('background');
  expect(countActiveDevices()).toBe(0);

  await setAppState('active');
  expect(countActiveDevices()).toBe(3);
});

test('the list of nearby venues gives distances and directions', async () => {
  await openAr({ venues: [NORTH_40_KM, EAST_20_KM] });

  await pressButton('2 venues within 100 km');

  expect(getButton('East Hall, Hamburg, Germany, 20 km E')).toBeOnTheScreen();
  expect(getButton('North Hall, Hamburg, Germany, 40 km N')).toBeOnTheScreen();
});
