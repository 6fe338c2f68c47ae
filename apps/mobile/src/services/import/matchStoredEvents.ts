import { listLiveEventRowsByDate } from '../../database/import/importRepository';
import { loadEventSummaries } from '../../database/records/catalogRepository';
import type { Database } from '../../database/schema';
import { splitIntoChunks } from '../../domain/collections';
import { rejectEvent } from '../../domain/import/events/combineRows';
import { findLimitViolation } from '../../domain/import/events/draftLimits';
import {
  createStoredEvent,
  extendStoredEvent,
  getMatchKey,
  MATCH_PASSES,
  type EventMatch,
  type StoredEvent,
} from '../../domain/import/events/eventMatcher';
import { mergeDrafts } from '../../domain/import/events/mergeDrafts';
import type { EventMatches, ExtendedEvent, ImportedEvent, ImportPlan } from '../../domain/import/importPlan';
import type { Scheduler } from './scheduler';

const DATES_PER_STATEMENT = 1000;

interface CollectedMatches extends Pick<EventMatches, 'duplicateRows' | 'rejectedRows'> {
  /** Several imported events can extend one stored event. */
  extensions: Map<StoredEvent, ExtendedEvent>;
}

async function loadStoredEvents(
  database: Database,
  events: readonly ImportedEvent[],
  scheduler: Scheduler,
): Promise<StoredEvent[]> {
  const allDates = [...new Set(events.map((event) => event.draft.date))];
  const chunks: StoredEvent[][] = [];
  for (const dates of splitIntoChunks(allDates, DATES_PER_STATEMENT)) {
    const summaries = await loadEventSummaries(database, await listLiveEventRowsByDate(database, dates));
    chunks.push(await scheduler.mapItems(summaries, createStoredEvent));
  }
  return chunks.flat();
}

function recordMatch(
  matches: CollectedMatches,
  event: ImportedEvent,
  { storedEvent, addedArtistNames }: EventMatch,
): void {
  const { rowNumbers } = event;
  const eventId = storedEvent.draft.id;
  if (addedArtistNames.length === 0) {
    for (const rowNumber of rowNumbers) matches.duplicateRows.push({ rowNumber, eventId });
    return;
  }

  const draft = mergeDrafts(storedEvent.draft, [{ ...event.draft, artistNames: addedArtistNames }]);
  const reason = findLimitViolation(draft);
  if (reason) {
    matches.rejectedRows.push(...rejectEvent(event, reason));
    return;
  }

  const previous = matches.extensions.get(storedEvent);
  matches.extensions.set(storedEvent, {
    eventId,
    draft,
    rowNumbers: [...(previous?.rowNumbers ?? []), ...rowNumbers],
    addedArtistNames: [...(previous?.addedArtistNames ?? []), ...addedArtistNames],
  });
  extendStoredEvent(storedEvent, draft);
}

/** Sorts `events` into new ones, extensions of stored events, and duplicates. */
export async function matchStoredEvents(
  database: Database,
  { events, rules }: ImportPlan['source'],
  scheduler: Scheduler,
): Promise<EventMatches> {
  const storedEvents = await loadStoredEvents(database, events, scheduler);
  const candidatesByKey = await scheduler.groupItems(storedEvents, ({ draft }) => getMatchKey(draft, rules));

  const matches: CollectedMatches = { extensions: new Map(), duplicateRows: [], rejectedRows: [] };
  const unmatchedEvents = new Set(events);
  for (const claimMatch of MATCH_PASSES) {
    await scheduler.mapItems([...unmatchedEvents], (event) => {
      const candidates = candidatesByKey.get(getMatchKey(event.draft, rules));
      const match = candidates && claimMatch(event.draft, candidates, rules);
      if (!match) return;
      recordMatch(matches, event, match);
      unmatchedEvents.delete(event);
    });
  }

  const { extensions, ...rowLists } = matches;
  return { ...rowLists, readyEvents: [...unmatchedEvents], extendedEvents: [...extensions.values()] };
}
