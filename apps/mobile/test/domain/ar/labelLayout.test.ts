import fc from 'fast-check';
import {
  countVenuesBySide,
  getHorizontalFieldOfView,
  layOutLabels,
} from '../../../src/domain/ar/labelLayout';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';

const LABEL_WIDTH_DEGREES = 18;
const bearingsArbitrary = fc.array(
  fc.oneof(createDecimalArbitrary(0, 359), createDecimalArbitrary(0, 15), createDecimalArbitrary(345, 359)),
  { maxLength: 60, size: 'max' },
);
const rowCountArbitrary = fc.integer({ min: 0, max: 6 });

function layOutBearings(bearings, rowCount) {
  return layOutLabels(
    bearings.map((bearingDegrees) => ({ bearingDegrees })),
    rowCount,
    LABEL_WIDTH_DEGREES,
  );
}

function areOverlapping(first, second) {
  const difference = Math.abs(first.venue.bearingDegrees - second.venue.bearingDegrees);
  return (
    first.rowIndex === second.rowIndex && Math.min(difference, 360 - difference) < LABEL_WIDTH_DEGREES - 1e-9
  );
}

test('labels never overlap, also through north', () => {
  assertProperty(bearingsArbitrary, rowCountArbitrary, (bearings, rowCount) => {
    const labels = layOutBearings(bearings, rowCount);

    expect(
      labels.filter((label) => labels.some((other) => other !== label && areOverlapping(label, other))),
    ).toEqual([]);
  });
});

test('every venue is counted exactly once', () => {
  assertProperty(
    bearingsArbitrary,
    rowCountArbitrary,
    createDecimalArbitrary(0, 360),
    (bearings, rowCount, heading) => {
      const { left, center, right } = countVenuesBySide(layOutBearings(bearings, rowCount), heading, 35);

      expect(left + center + right).toBe(bearings.length);
    },
  );
});

test('nearer venues take the lower rows, and the top label counts the rest', () => {
  expect(layOutBearings([359, 1, 2, 3], 2)).toEqual([
    { venue: { bearingDegrees: 359 }, rowIndex: 0, overflowCount: 0 },
    { venue: { bearingDegrees: 1 }, rowIndex: 1, overflowCount: 2 },
  ]);
});

test('sides follow the shorter turn through north', () => {
  expect(countVenuesBySide(layOutBearings([10, 40, 170, 200], 3), 355, 35)).toEqual({
    left: 1,
    center: 1,
    right: 2,
  });
});

test('a full-screen preview shows about 34° horizontally', () => {
  expect(getHorizontalFieldOfView({ width: 390, height: 844 })).toBeCloseTo(34, 0);
});
