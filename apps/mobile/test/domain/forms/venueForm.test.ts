import { createVenueFormValues, parseVenueForm, venueFormSchema } from '../../../src/domain/forms/venueForm';
import { buildVenue } from '../../support/builders';
import { listInvalidFields } from './listInvalidFields';

test.each([
  [{ city: '', country: '', lat: '', lng: '' }, []],
  [{ name: ' ' }, ['name']],
  [{ country: 'Atlantis' }, ['country']],
  [{ lat: '90.1', lng: '181' }, ['lat', 'lng']],
  [{ lng: '' }, ['lng']],
])('the values %j have the invalid fields %j', async (overrides, expectedFields) => {
  const values = { ...createVenueFormValues(buildVenue()), ...overrides };

  expect(await listInvalidFields(venueFormSchema, values)).toEqual(expectedFields);
});

test.each([
  { lat: -33.856784, lng: 0, providerPlaceId: 'seed:1' },
  { lng: 0.000001 },
  { locationPrecision: 'city' },
  { city: null, countryCode: null, lat: null, lng: null, locationPrecision: 'unknown' },
])('the venue %j passes through the form unchanged', (fields) => {
  const venue = buildVenue(fields);

  expect(parseVenueForm(createVenueFormValues(venue), venue)).toEqual(venue);
});
