import type { NetworkStatus } from '../../../../apps/mobile/src/ports/system/networkStatus';
import { createObservableValue } from '../observableValue';

export interface FakeNetworkStatus extends NetworkStatus {
  setIsOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkStatus(isInitiallyOnline: boolean): FakeNetworkStatus {
  const { getValue, setValue, subscribe } = createObservableValue(isInitiallyOnline);
  return {
    isOnline: () => Promise.resolve(getValue()),
    setIsOnline: setValue,
    subscribeToChanges: subscribe,
  };
}
