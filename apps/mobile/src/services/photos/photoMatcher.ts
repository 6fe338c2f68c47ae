import type { EventSummary } from '../../domain/records';
import type { MatchSettings } from './matchPhotos';
import { createPhotoScan, type PhotoScan } from './photoScan';

export interface PhotoMatcher {
  /** Makes the next `matchEvents` call check every event, because the library or `settings` may have changed. */
  restartScan(settings: MatchSettings): void;
  /** Replaces the current run. The promise resolves when this run ends or is replaced. */
  matchEvents(events: readonly EventSummary[]): Promise<void>;
  stopMatching(): void;
}

/** Runs scans one at a time, so that an outdated batch cannot overwrite a newer one. */
export function createPhotoMatcher(
  context: Parameters<typeof createPhotoScan>[0],
  onMatchesChanged: () => void,
): PhotoMatcher {
  let scan: PhotoScan | undefined;
  let abortController = new AbortController();
  let currentRun = Promise.resolve();

  return {
    restartScan(settings) {
      scan = createPhotoScan(context, settings);
    },
    matchEvents(events) {
      abortController.abort();
      abortController = new AbortController();
      const options = { signal: abortController.signal, onMatchesChanged };
      // After a failure, such as access revoked during the run, the next run resumes at the failed batch.
      currentRun = currentRun.then(() => scan?.scanEvents(events, options)).catch(() => undefined);
      return currentRun;
    },
    stopMatching: () => abortController.abort(),
  };
}
