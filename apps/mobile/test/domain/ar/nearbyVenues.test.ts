import { findNearbyVenues, formatVenueDistance } from '../../../src/domain/ar/nearbyVenues';

test('venues up to 100 km away are listed nearest first', () => {
  const groups = [0.899, 0.9, -0.1].map((lat) => ({ record: { lat, lng: 0 } }));

  expect(findNearbyVenues(groups, { lat: 0, lng: 0 })).toMatchObject([
    { distanceKm: expect.closeTo(11.12), bearingDegrees: 180 },
    { distanceKm: expect.closeTo(99.96), bearingDegrees: 0 },
  ]);
});

test.each([
  [0.347, 'exact', '350 m'],
  [0.998, 'exact', '1 km'],
  [1.24, 'exact', '1.2 km'],
  [57.6, 'city', '~58 km'],
])('%f km with precision %s is shown as "%s"', (distanceKm, locationPrecision, expected) => {
  expect(formatVenueDistance({ distanceKm, group: { record: { locationPrecision } } }, String)).toBe(
    expected,
  );
});
