import { splitIntoChunks } from '../../domain/collections';
import type { EventId, EventSummary } from '../../domain/records';
import type { ServiceContext } from '../serviceContext';
import type { MatchContext } from './assetLocations';
import { matchPhotos, type MatchSettings } from './matchPhotos';

const EVENTS_PER_BATCH = 25;

interface ScanOptions {
  signal: AbortSignal;
  onMatchesChanged: () => void;
}

/** One pass over the photo library with fixed settings. Create a new one when either may have changed. */
export interface PhotoScan {
  /** Matches those of `events` that this scan has not matched at their current date and position. */
  scanEvents(events: readonly EventSummary[], options: ScanOptions): Promise<void>;
}

function haveSameCriteria(first: EventSummary, second: EventSummary | undefined): boolean {
  return (
    first.date === second?.date &&
    first.endDate === second.endDate &&
    first.cancelled === second.cancelled &&
    first.venue.lat === second.venue.lat &&
    first.venue.lng === second.venue.lng
  );
}

export function createPhotoScan(
  context: MatchContext & Pick<ServiceContext, 'clock'>,
  settings: MatchSettings,
): PhotoScan {
  const startedAt = context.clock.getNow().toISOString();
  const matchedEventsById = new Map<EventId, EventSummary>();

  return {
    async scanEvents(events, { signal, onMatchesChanged }) {
      const remainingEvents = events.filter(
        (event) => !haveSameCriteria(event, matchedEventsById.get(event.id)),
      );
      // An event saved during the scan is on screen, so it goes first. The rest keep their order, newest first.
      const batches = [
        ...splitIntoChunks(
          remainingEvents.filter((event) => event.updatedAt > startedAt),
          EVENTS_PER_BATCH,
        ),
        ...splitIntoChunks(
          remainingEvents.filter((event) => event.updatedAt <= startedAt),
          EVENTS_PER_BATCH,
        ),
      ];

      for (const batch of batches) {
        await new Promise((resolve) => setTimeout(resolve));
        if (signal.aborted) return;
        if (await matchPhotos(context, batch, settings)) onMatchesChanged();
        for (const event of batch) matchedEventsById.set(event.id, event);
      }
    },
  };
}
