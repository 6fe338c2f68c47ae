import { screen } from '@testing-library/react-native';
import { getButton, listButtonLabels, pressButton } from '../../support/interactions';
import { listMountedMaps, moveMap, openMap } from './mapTestApp';

const MARKER_LABEL = /^(Pin:|Group of)/;
const SPREAD_VENUES = [
  {},
  { name: 'The Cellar', lat: 53.55 },
  { name: 'Kulturwerft', lat: 53.88, lng: 10.69 },
];

function buildUnlocatedVenue(name) {
  return { name, lat: null, lng: null, locationPrecision: 'unknown' };
}

test('the map without events has an empty state', async () => {
  await openMap([]);

  expect(screen.getByText('No venues yet')).toBeOnTheScreen();
});

test("a pin's card shows the event count and leads to the venue", async () => {
  await openMap([{}, {}]);

  await pressButton('Pin: Harbour Hall');
  await pressButton('Harbour Hall, Hamburg · 2 concerts');

  expect(getButton('Fly over')).toBeOnTheScreen();
});

test('the card of an approximate position says so', async () => {
  await openMap([{ locationPrecision: 'city' }]);

  await pressButton('Pin: Harbour Hall');

  expect(screen.getByText('Hamburg · 1 concert · Approximate position')).toBeOnTheScreen();
});

test('a cluster zooms in on its venues', async () => {
  await openMap(SPREAD_VENUES);

  await pressButton('Group of 2 venues');

  expect(listButtonLabels(MARKER_LABEL).sort()).toEqual(['Pin: Harbour Hall', 'Pin: The Cellar']);
});

test('the fit button returns to all venues after a pan', async () => {
  await openMap(SPREAD_VENUES);
  moveMap({ lat: 0, lng: 0 }, 10);

  await pressButton('Fit 3 venues on the screen');

  expect(listButtonLabels(MARKER_LABEL).sort()).toEqual(['Group of 2 venues', 'Pin: Kulturwerft']);
});

test('a cluster that cannot split opens a list of its venues', async () => {
  await openMap([{}, { name: 'The Cellar' }]);

  await pressButton('Group of 2 venues');
  await pressButton(/^The Cellar, Hamburg/);

  expect(screen.getByRole('heading', { name: 'The Cellar' })).toBeOnTheScreen();
});

test('the list leads a venue without a position to its editor', async () => {
  await openMap([{}, buildUnlocatedVenue('The Cellar')]);

  await pressButton('Show as list');
  await pressButton('The Cellar, Set position');

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('The Cellar');
});

test('more than three venues without a position have their own list', async () => {
  await openMap(['Attic', 'Barn', 'Cellar', 'Dock'].map(buildUnlocatedVenue));

  await pressButton('See all 4');
  await pressButton(/^Dock, Hamburg/);

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Dock');
});

test('offline, the list replaces the map', async () => {
  await openMap([{}], { network: 'offline' });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(listMountedMaps()).toHaveLength(0);
});

test('offline, the map opens on request', async () => {
  await openMap([{}], { network: 'offline' });

  await pressButton('Show as map');

  expect(getButton('Pin: Harbour Hall')).toBeOnTheScreen();
});
