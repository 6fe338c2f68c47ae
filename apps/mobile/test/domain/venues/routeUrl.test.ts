import { buildRouteUrl } from '../../../src/domain/venues/routeUrl';
import { buildVenueFields } from '../../support/builders';

describe.each([
  ['apple', 'daddr'],
  ['google', 'destination'],
])('%s', (provider, parameterName) => {
  const getDestination = (fields) =>
    new URL(buildRouteUrl(buildVenueFields(fields), provider)).searchParams.get(parameterName);

  test('an exact position is the destination', () => {
    expect(getDestination({ lat: -33.86, lng: 151.21 })).toBe('-33.86,151.21');
  });

  test('an approximate position is replaced by name and city', () => {
    expect(getDestination({ locationPrecision: 'city' })).toBe('Harbour Hall, Hamburg, Germany');
  });

  test('URL syntax in a name stays text', () => {
    expect(getDestination({ name: 'R&B #1? 100%+ö', locationPrecision: 'city' })).toBe(
      'R&B #1? 100%+ö, Hamburg, Germany',
    );
  });
});
