import { useEffect, useState } from 'react';
import { useDependencies } from '../useDependencies';

/** True until the device reports otherwise. */
export function useIsOnline(): boolean {
  const { networkStatus } = useDependencies();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    networkStatus.isOnline().then(setIsOnline, () => undefined);
    return networkStatus.subscribeToChanges(setIsOnline);
  }, [networkStatus]);

  return isOnline;
}
