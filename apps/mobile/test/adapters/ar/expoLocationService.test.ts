import { watchPositionAsync } from 'expo-location';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createExpoLocationService } from '../../../src/adapters/ar/expoLocationService';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, watchPositionAsync: jest.fn() }));

const { watchPosition } = createExpoLocationService();
const subscription = { remove: jest.fn() };
const onPosition = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue(subscription);
});

test('positions are requested every second, without the settings dialog', () => {
  watchPosition(onPosition, onError);

  expect(watchPositionAsync.mock.lastCall[0]).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('a position is converted to coordinates', () => {
  watchPosition(onPosition, onError);

  watchPositionAsync.mock.lastCall[1]({ coords: { latitude: 53.5, longitude: 10 } });

  expect(onPosition).toHaveBeenCalledWith({ lat: 53.5, lng: 10 });
});

test('a watch that fails to start reports an error', async () => {
  watchPositionAsync.mockRejectedValue(new Error('unauthorized'));

  watchPosition(onPosition, onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a watch that is stopped while it starts is removed', async () => {
  const stopWatching = watchPosition(onPosition, onError);

  stopWatching();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
