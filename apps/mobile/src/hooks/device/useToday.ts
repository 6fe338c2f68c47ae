import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/records';
import { useDependencies } from '../useDependencies';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToTime(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** The device's local date. It follows midnight and time zone changes. */
export function useToday(): IsoDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getNow()));
}
