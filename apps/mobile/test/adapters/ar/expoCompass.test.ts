import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createExpoCompass } from '../../../src/adapters/ar/expoCompass';
import { describePlatform } from '../platforms';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return { Accelerometer: createSensor(), DeviceMotion: createSensor(), Magnetometer: createSensor() };
});

const UPRIGHT_FACING_EAST = { alpha: -Math.PI / 2, beta: Math.PI / 2, gamma: 0 };
const subscription = { remove: jest.fn() };
const onReading = jest.fn();

const emitSystemHeading = (heading) => watchHeadingAsync.mock.lastCall[0]({ accuracy: 3, ...heading });
const emitSample = (sensor, sample) => sensor.addListener.mock.lastCall[0](sample);

async function startWatching() {
  const stopWatching = createExpoCompass().watchHeading(onReading);
  await flushPromises();
  return stopWatching;
}

beforeEach(() => {
  jest.clearAllMocks();
  watchHeadingAsync.mockResolvedValue(subscription);
  DeviceMotion.isAvailableAsync.mockResolvedValue(true);
  for (const sensor of [Accelerometer, DeviceMotion, Magnetometer])
    sensor.addListener.mockReturnValue(subscription);
});

test('stopping removes every subscription', async () => {
  const stopWatching = await startWatching();

  stopWatching();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 2 }));
});

describePlatform('ios', () => {
  test.each([
    ['the true heading', { trueHeading: 94, magHeading: 90 }, 94, false],
    ['the magnetic heading without a position', { trueHeading: -1, magHeading: 90 }, 90, false],
    ['a low accuracy', { trueHeading: 94, magHeading: 90, accuracy: 1 }, 94, true],
  ])('a reading reports %s', async (_, heading, headingDegrees, needsCalibration) => {
    await startWatching();

    emitSystemHeading(heading);

    expect(onReading).toHaveBeenCalledWith({ headingDegrees, needsCalibration });
  });
});

describePlatform('android', () => {
  test('the system heading contributes only its declination, also when it is negative', async () => {
    await startWatching();

    emitSystemHeading({ trueHeading: -8, magHeading: 5 });
    emitSample(DeviceMotion, { rotation: UPRIGHT_FACING_EAST });

    expect(onReading.mock.calls).toEqual([[{ headingDegrees: expect.closeTo(77), needsCalibration: false }]]);
  });

  test('a motion sample without a rotation is ignored', async () => {
    await startWatching();

    emitSample(DeviceMotion, {});

    expect(onReading).not.toHaveBeenCalled();
  });

  test('the magnetic heading is used if the system heading fails to start', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('unavailable'));
    await startWatching();

    emitSample(DeviceMotion, { rotation: UPRIGHT_FACING_EAST });

    expect(onReading.mock.lastCall[0].headingDegrees).toBeCloseTo(90);
  });

  test('a phone without a gyroscope uses the accelerometer and the magnetometer', async () => {
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
    await startWatching();

    emitSample(Accelerometer, { x: 0, y: 1, z: 0 });
    emitSample(Magnetometer, { x: -20, y: -45, z: 0 });

    expect(onReading.mock.lastCall[0].headingDegrees).toBeCloseTo(90);
  });
});
