import { getDistanceKm, parseDegrees } from '../../../src/domain/venues/coordinates';

test("Cambridge to Paris is 404.279 km, as Chris Veness's geodesy library publishes", () => {
  expect(getDistanceKm({ lat: 52.205, lng: 0.119 }, { lat: 48.857, lng: 2.351 })).toBeCloseTo(404.279, 2);
});

test('a distance across the antimeridian takes the short way', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('antipodes are half the circumference apart', () => {
  expect(getDistanceKm({ lat: 40, lng: -3 }, { lat: -40, lng: 177 })).toBeCloseTo(20_015, 0);
});

test.each([
  ['53,54', 'lat', 53.54],
  ['−0.15', 'lng', -0.15],
  [' 33.86° s', 'lat', -33.86],
  ['118.2W', 'lng', -118.2],
  ['+.5', 'lat', 0.5],
  ['180', 'lng', 180],
  ['90.01', 'lat', null],
  ['10 E', 'lat', null],
  ['-10 S', 'lat', null],
  ['1e1', 'lat', null],
  ['53.5, 9.9', 'lat', null],
  ['', 'lat', null],
])('"%s" as %s is %p', (text, axis, expected) => {
  expect(parseDegrees(text, axis)).toBe(expected);
});
