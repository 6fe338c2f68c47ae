import { listLiveEventRowsByDate } from '../../database/import/importRepository';
import { loadEventSummaries } from '../../database/records/catalogRepository';
import type { Database } from '../../database/schema';
import { splitIntoChunks } from '../../domain/collections';
import { rejectEvent } from '../../domain/import/events/combineRows';
import { findLimitViolation } from '../../domain/import/events/draftLimits';
import {
  claimExactMatch,
  claimPartialMatch,
  createStoredEvent,
  getMatchKey,
  type EventMatch,
  type StoredEvent,
} from '../../domain/import/events/eventMatcher';
import { mergeDrafts } from '../../domain/import/events/mergeDrafts';
import type { EventMatches, ImportedEvent, ImportPlan } from '../../domain/import/importPlan';
import type { Scheduler } from './scheduler';

const DATES_PER_STATEMENT = 1000;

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
  matches: EventMatches,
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
  if (reason) matches.rejectedRows.push(...rejectEvent(event, reason));
  else matches.extendedEvents.push({ rowNumbers, eventId, addedArtistNames, draft });
}

/** Sorts `events` into new ones, extensions of stored events, and duplicates. */
export async function matchStoredEvents(
  database: Database,
  { events, rules }: ImportPlan['source'],
  scheduler: Scheduler,
): Promise<EventMatches> {
  const storedEvents = await loadStoredEvents(database, events, scheduler);
  const candidatesByKey = await scheduler.groupItems(storedEvents, ({ draft }) => getMatchKey(draft, rules));

  // All exact matches come first, so that a similar row cannot take the stored event of an identical one.
  const exactMatches = await scheduler.mapItems(events, ({ draft }) => {
    const candidates = candidatesByKey.get(getMatchKey(draft, rules));
    return candidates && claimExactMatch(draft, candidates);
  });

  const matches: EventMatches = { readyEvents: [], extendedEvents: [], duplicateRows: [], rejectedRows: [] };
  await scheduler.mapItems(events, (event, index) => {
    const candidates = candidatesByKey.get(getMatchKey(event.draft, rules));
    const match = exactMatches[index] ?? (candidates && claimPartialMatch(event.draft, candidates, rules));
    if (match) recordMatch(matches, event, match);
    else matches.readyEvents.push(event);
  });
  return matches;
}
