import fc from 'fast-check';
import { getViewportBounds } from '../../../src/domain/map/projection';
import { fitOverviewViewport, fitViewport, WORLD_VIEWPORT } from '../../../src/domain/map/viewportFitting';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';

const SIZE = { width: 310, height: 450 };
const positionArbitrary = fc.record({
  lat: createDecimalArbitrary(-80, 80),
  lng: createDecimalArbitrary(-180, 180),
});

function listVisiblePositions(positions, viewport) {
  // One extra point absorbs rounding at the edges.
  const { west, south, east, north } = getViewportBounds(viewport, {
    width: SIZE.width + 1,
    height: SIZE.height + 1,
  });
  return positions.filter(
    ({ lat, lng }) =>
      lat >= south &&
      lat <= north &&
      [lng - 360, lng, lng + 360].some((value) => value >= west && value <= east),
  );
}

describe.each([
  ['fitViewport', fitViewport],
  ['fitOverviewViewport', fitOverviewViewport],
])('%s', (_, fitPositions) => {
  test('every position is visible', () => {
    assertProperty(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
      expect(listVisiblePositions(positions, fitPositions(positions, SIZE))).toEqual(positions);
    });
  });

  test('positions on both sides of the antimeridian are fitted across it', () => {
    const { center, zoom } = fitPositions(
      [
        { lat: -18, lng: 178 },
        { lat: -14, lng: -172 },
      ],
      SIZE,
    );

    expect(center.lng).toBeCloseTo(-177);
    expect(zoom).toBeGreaterThan(5);
  });

  test('a single position has a finite zoom', () => {
    expect(fitPositions([{ lat: 53, lng: 10 }], SIZE).zoom).toBe(13);
  });

  test('no positions give the world', () => {
    expect(fitPositions([], SIZE)).toEqual(WORLD_VIEWPORT);
  });
});

test('an overview of two continents shows the one with more positions if the map clamps its zoom', () => {
  const europeanPositions = [
    { lat: 53.5, lng: 10 },
    { lat: 52.5, lng: 13.4 },
  ];
  const positions = [...europeanPositions, { lat: 34, lng: -118 }];

  const { center } = fitOverviewViewport(positions, SIZE);

  expect(listVisiblePositions(positions, { center, zoom: 3 })).toEqual(europeanPositions);
});
