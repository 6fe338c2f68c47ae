import { geoMercator } from 'd3-geo';
import { getViewportBounds, projectToWorld, unprojectFromWorld } from '../../../src/domain/map/projection';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';

test("both directions of the projection agree with d3-geo's Mercator", () => {
  const projectWithD3 = geoMercator()
    .scale(1 / (2 * Math.PI))
    .translate([0.5, 0.5]);

  assertProperty(createDecimalArbitrary(-85, 85), createDecimalArbitrary(-179, 179), (lat, lng) => {
    const [x, y] = projectWithD3([lng, lat]);

    expect(projectToWorld({ lat, lng })).toEqual({ x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) });
    expect(unprojectFromWorld({ x, y })).toEqual({
      lat: expect.closeTo(lat, 6),
      lng: expect.closeTo(lng, 6),
    });
  });
});

test('a pole is projected onto the edge of the world', () => {
  expect(projectToWorld({ lat: 90, lng: 0 }).y).toBeCloseTo(0, 4);
});

test('bounds across the antimeridian are not wrapped', () => {
  expect(
    getViewportBounds({ center: { lat: 0, lng: 170 }, zoom: 2 }, { width: 256, height: 256 }),
  ).toMatchObject({ west: 125, east: 215 });
});
