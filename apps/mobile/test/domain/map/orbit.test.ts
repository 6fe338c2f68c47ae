import { getOrbitCamera, ORBIT_PERIOD_MS } from '../../../src/domain/map/orbit';

const CENTER = { lat: 53.54, lng: 9.98 };
const initialCamera = getOrbitCamera(CENTER, 'exact', 0);

test.each([
  [0.25, 90],
  [1, 0],
  [2.5, 180],
])('after %f periods only the heading has changed, to %i°', (periodCount, headingDegrees) => {
  expect(getOrbitCamera(CENTER, 'exact', periodCount * ORBIT_PERIOD_MS)).toEqual({
    ...initialCamera,
    headingDegrees,
  });
});

test('an approximate position is seen from further away on both platforms', () => {
  const { altitudeM, zoom } = getOrbitCamera(CENTER, 'city', 0);

  expect(altitudeM).toBeGreaterThan(initialCamera.altitudeM);
  expect(zoom).toBeLessThan(initialCamera.zoom);
});
