import fc from 'fast-check';
import { createClusterIndex } from '../../../src/domain/map/clustering';
import { getMapVenues } from '../../../src/domain/map/locatedVenues';
import { buildEventSummary, buildVenue } from '../../support/builders';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';

const SIZE = { width: 390, height: 760 };
const CENTER = { lat: 53, lng: 10 };

const indexPositions = (positions) => createClusterIndex(positions.map((record) => ({ record, events: [] })));

test('expanding a cluster shows all its venues in several markers', () => {
  const positionArbitrary = fc.record({
    lat: createDecimalArbitrary(53, 54),
    lng: createDecimalArbitrary(10, 11),
  });

  assertProperty(
    fc.uniqueArray(positionArbitrary, { minLength: 2, selector: ({ lat }) => lat }),
    (positions) => {
      const index = indexPositions(positions);
      const [cluster] = index.listVisibleItems({ center: CENTER, zoom: 2 }, SIZE);

      const items = index.listVisibleItems(index.expandCluster(cluster.clusterId, SIZE).viewport, SIZE);

      expect(items.length).toBeGreaterThan(1);
      expect(items.reduce((sum, item) => sum + (item.venueCount ?? 1), 0)).toBe(positions.length);
    },
  );
});

test('40 venues at one position open as a list, also at the highest zoom', () => {
  const index = indexPositions(Array(40).fill(CENTER));
  const [cluster] = index.listVisibleItems({ center: CENTER, zoom: 20 }, SIZE);

  expect(index.expandCluster(cluster.clusterId, SIZE).groups).toHaveLength(40);
});

test('a viewport across the antimeridian lists the venues of both sides', () => {
  const index = indexPositions([178, -178, 0].map((lng) => ({ lat: 0, lng })));

  const items = index.listVisibleItems({ center: { lat: 0, lng: 179.5 }, zoom: 5 }, SIZE);

  expect(items.map(({ position }) => position.lng)).toEqual([178, -178]);
});

test.each([4, 7, 9, 12])('5,000 venues give a bounded number of markers at zoom %i', (zoom) => {
  const positions = Array.from({ length: 5000 }, (_, index) => ({
    lat: 52 + (index % 50) / 25,
    lng: 8 + Math.floor(index / 50) / 25,
  }));

  const markerCount = indexPositions(positions).listVisibleItems({ center: CENTER, zoom }, SIZE).length;

  expect(markerCount).toBeGreaterThan(0);
  expect(markerCount).toBeLessThan(250);
});

test('a venue without events is not on the map', () => {
  const event = buildEventSummary();

  const { located } = getMapVenues({ events: [event], artists: [], venues: [event.venue, buildVenue()] });

  expect(located).toEqual([{ record: event.venue, events: [event] }]);
});
