import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions';
import { listStoredEvents, renderApp } from '../support/renderApp';

let context;
beforeEach(async () => {
  context = await renderApp();
  await pressButton('New concert');
  await fillField('Artist', 'Okra Sun');
  await pressButton('Choose a venue');
  await pressButton('Enter it by hand');
  await fillField('Venue name', 'The Cellar');
});

async function saveAndGetVenue() {
  await pressButton('Done');
  await pressButton('Save');
  const [event] = await listStoredEvents(context);
  return event.venue;
}

test('a name alone is a valid venue', async () => {
  expect(await saveAndGetVenue()).toMatchObject({
    name: 'The Cellar',
    city: null,
    lat: null,
    locationPrecision: 'unknown',
  });
});

test('coordinates accept a decimal comma', async () => {
  await fillField('Latitude', '53,54');
  await fillField('Longitude', '-9,98');

  expect(await saveAndGetVenue()).toMatchObject({ lat: 53.54, lng: -9.98, locationPrecision: 'exact' });
});

test('a suggested city supplies the country and an approximate position', async () => {
  await fillField('City', 'leeds');
  await pressButton('Leeds, England, United Kingdom');

  expect(await saveAndGetVenue()).toMatchObject({
    countryCode: 'GB',
    lat: expect.closeTo(53.8, 1),
    locationPrecision: 'city',
  });
});

test('typing another city drops the approximate position of the previous one', async () => {
  await fillField('City', 'leeds');
  await pressButton('Leeds, England, United Kingdom');

  await fillField('City', 'Little Snoring');

  expect(await saveAndGetVenue()).toMatchObject({ lat: null, locationPrecision: 'unknown' });
});

test('each invalid field shows its own message', async () => {
  await fillField('Country', 'Atlantis');
  await fillField('Latitude', '91');

  await pressButton('Done');

  expect(screen.getByText('Enter a country’s name or its two-letter code.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a latitude between/)).toBeOnTheScreen();
  expect(screen.getByText('Enter both latitude and longitude, or neither.')).toBeOnTheScreen();
});
