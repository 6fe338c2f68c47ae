import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createExpoNetworkStatus } from '../../../src/adapters/system/expoNetworkStatus';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const networkStatus = createExpoNetworkStatus();

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true }, true],
  [{}, false],
])('for the state %j, isOnline is %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await networkStatus.isOnline()).toBe(expected);
});

test('a state change is reported as a boolean', () => {
  const onChange = jest.fn();
  networkStatus.subscribeToChanges(onChange);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false, isInternetReachable: false });

  expect(onChange).toHaveBeenCalledWith(false);
});
