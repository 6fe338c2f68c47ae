import type { Clock } from '../../../apps/mobile/src/ports/clock';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

export function createFakeClock(startTime: string): FakeClock {
  let timeMs = Date.parse(startTime);
  return {
    getNow: () => new Date(timeMs),
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
