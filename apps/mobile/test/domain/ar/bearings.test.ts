import fc from 'fast-check';
import {
  getBearingDegrees,
  getCompassPoint,
  getHeadingFromRotation,
  getHeadingFromVectors,
} from '../../../src/domain/ar/bearings';
import { wrapDegrees } from '../../../src/domain/map/angles';
import { assertProperty, createDecimalArbitrary } from '../../support/properties';

/** A pitch of 90° is upright. Roll turns the phone around the camera's axis. */
const poseArbitrary = fc.record({
  heading: createDecimalArbitrary(0, 360),
  pitch: createDecimalArbitrary(20, 160),
  roll: createDecimalArbitrary(-90, 90),
});

function rotateVector(vector, fromAxis, toAxis, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return {
    ...vector,
    [fromAxis]: vector[fromAxis] * cosine - vector[toAxis] * sine,
    [toAxis]: vector[fromAxis] * sine + vector[toAxis] * cosine,
  };
}

/** The device's three axes in a world frame where x is east, y is north and z is up. */
function getDeviceAxes({ heading, pitch, roll }) {
  return ['x', 'y', 'z'].map((axis) => {
    const rolled = rotateVector({ x: 0, y: 0, z: 0, [axis]: 1 }, 'x', 'y', roll);
    return rotateVector(rotateVector(rolled, 'y', 'z', pitch), 'y', 'x', heading);
  });
}

function measureVector(worldVector, pose) {
  const [x, y, z] = getDeviceAxes(pose).map(
    (axis) => axis.x * worldVector.x + axis.y * worldVector.y + axis.z * worldVector.z,
  );
  return { x, y, z };
}

/** The angles of Android's `SensorManager.getOrientation`, with the signs that expo-sensors applies. */
function measureRotation(pose) {
  const [right, top, front] = getDeviceAxes(pose);
  return { alpha: -Math.atan2(top.x, top.y), beta: Math.asin(top.z), gamma: Math.atan2(-right.z, front.z) };
}

test("the bearings between Cambridge and Paris are those that Chris Veness's geodesy library publishes", () => {
  const cambridge = { lat: 52.205, lng: 0.119 };
  const paris = { lat: 48.857, lng: 2.351 };

  expect(getBearingDegrees(cambridge, paris)).toBeCloseTo(156.2, 1);
  expect(getBearingDegrees(paris, cambridge)).toBeCloseTo(337.9, 1);
});

test('a bearing across the antimeridian takes the short way', () => {
  expect(getBearingDegrees({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBeCloseTo(90);
});

test("the rotation angles give the camera's heading at any pitch and roll", () => {
  assertProperty(poseArbitrary, (pose) => {
    expect(wrapDegrees(getHeadingFromRotation(measureRotation(pose)) - pose.heading)).toBeCloseTo(0);
  });
});

test("gravity and the magnetic field give the camera's heading at any pitch and roll", () => {
  assertProperty(poseArbitrary, (pose) => {
    const up = measureVector({ x: 0, y: 0, z: 9.81 }, pose);
    const magneticField = measureVector({ x: 0, y: 18, z: -46 }, pose);

    expect(wrapDegrees(getHeadingFromVectors(up, magneticField) - pose.heading)).toBeCloseTo(0);
  });
});

test('bearings round to the nearest compass point', () => {
  expect([0, 22, 23, 180, 337, 338, 360].map(getCompassPoint)).toEqual(['N', 'N', 'NE', 'S', 'NW', 'N', 'N']);
});
