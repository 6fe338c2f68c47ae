import { screen } from '@testing-library/react-native';
import {
  fillField,
  getButton,
  listButtonLabels,
  pressButton,
  pressDialogButton,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function searchVenues(query, options) {
  const context = await renderApp(options);
  jest.spyOn(context.geocoder, 'searchAddresses');
  await pressButton('New concert');
  await pressButton('Choose a venue');
  await fillField('Venue or city', query);
  return context;
}

test('token prefixes in any order find a gazetteer venue', async () => {
  await searchVenues('lond round');

  expect(getButton('Roundhouse, London, United Kingdom')).toBeOnTheScreen();
});

test("a user's venue replaces its gazetteer entry", async () => {
  await searchVenues('harbour hall', { events: [{}] });

  expect(listButtonLabels(/^Harbour Hall/)).toEqual(['Harbour Hall, Hamburg, Germany, 1 concert']);
});

test('choosing a city opens the venue editor with an approximate position', async () => {
  await searchVenues('luneburg');

  await pressButton(/^Lüneburg, /);

  expect(screen.getByLabelText('Country')).toHaveDisplayValue('Germany');
  expect(screen.getByText(/^This position is approximate/)).toBeOnTheScreen();
});

test('an unlisted venue followed by its city opens the editor with both', async () => {
  await searchVenues('Kulturkeller, Fulda');

  await pressButton(/^Fulda, /);

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Kulturkeller');
});

test('typing sends nothing to the geocoder', async () => {
  const context = await searchVenues('Molotow Keller');

  expect(context.geocoder.searchAddresses).not.toHaveBeenCalled();
});

test('a map result opens the venue editor filled in', async () => {
  await searchVenues('Molotow Keller');

  await pressButton(/^Search the map/);
  await pressButton('Reeperbahn, Hamburg, Germany');

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Molotow Keller');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('53.5496');
});

test.each([
  ['unreachable', 'Couldn’t search the map'],
  ['empty', 'Nothing found on the map'],
])('an %s geocoder says "%s"', async (geocoder, message) => {
  await searchVenues('Molotow Keller', { device: { geocoder } });

  await pressButton(/^Search the map/);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a denied geocoder permission links to the system settings', async () => {
  await searchVenues('Molotow Keller', { device: { geocoder: 'denied' } });
  await pressButton(/^Search the map/);
  await pressDialogButton('Continue');

  await pressButton(/Allow it in Settings/);

  expect(screen.getByText('System settings')).toBeOnTheScreen();
});

test('a gazetteer that fails to open leaves manual entry available', async () => {
  const placeSearch = { search: () => Promise.reject(new Error('disk full')) };

  await searchVenues('round', { overrides: { placeSearch } });

  expect(screen.getByText('Couldn’t open the list of places')).toBeOnTheScreen();
  expect(getButton('Enter it by hand')).toBeOnTheScreen();
});
