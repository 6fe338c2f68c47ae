import { compareStrings, groupByKey, groupByKeys, memoizeByIdentity } from '../collections';
import { getYear } from '../dates';
import type { Artist, EventSummary, Venue } from '../records';
import { normalizeSearchText } from '../search';

export type EventGrouping = 'year' | 'artist' | 'venue';
export type SectionOrder = 'count' | 'name';

/** An artist or a venue with its events. */
export interface RecordGroup<Item extends Artist | Venue = Artist | Venue> {
  record: Item;
  events: EventSummary[];
}

export interface EventSection {
  /** The year, or the id of `record`. */
  key: string;
  title: string;
  /** Null for a year. */
  record: Artist | Venue | null;
  events: EventSummary[];
}

/** A section header if `event` is null, else a row of that section. */
export interface EventListItem {
  section: EventSection;
  event: EventSummary | null;
}

export function isVenue(record: Artist | Venue): record is Venue {
  return 'city' in record;
}

/** Ignores case, diacritics and a leading "The". On Hermes, each `Intl.Collator` comparison is a native call. */
const getSortKey = memoizeByIdentity((record: Artist | Venue) =>
  normalizeSearchText(record.name).replace(/^the /, ''),
);

export function sortRecordGroups<Item extends Artist | Venue>(
  groups: readonly RecordGroup<Item>[],
  order: SectionOrder,
): RecordGroup<Item>[] {
  return groups
    .map((group) => ({
      group,
      sortKey: getSortKey(group.record),
      rank: order === 'count' ? group.events.length : 0,
    }))
    .sort((first, second) => second.rank - first.rank || compareStrings(first.sortKey, second.sortKey))
    .map(({ group }) => group);
}

/** An event with two artists is in both groups. */
export function groupEventsByArtist(events: readonly EventSummary[]): RecordGroup<Artist>[] {
  const eventsByArtist = groupByKeys(events, (event) => event.artists);
  return Array.from(eventsByArtist, ([record, artistEvents]) => ({ record, events: artistEvents }));
}

export function groupEventsByVenue(events: readonly EventSummary[]): RecordGroup<Venue>[] {
  const eventsByVenue = groupByKey(events, (event) => event.venue);
  return Array.from(eventsByVenue, ([record, venueEvents]) => ({ record, events: venueEvents }));
}

/** Sections follow the order of `events`. */
export function groupEventsByYear(events: readonly EventSummary[]): EventSection[] {
  const eventsByYear = groupByKey(events, (event) => getYear(event.date));
  return Array.from(eventsByYear, ([year, yearEvents]) => ({
    key: String(year),
    title: String(year),
    record: null,
    events: yearEvents,
  }));
}

export function groupEvents(
  events: readonly EventSummary[],
  grouping: EventGrouping,
  order: SectionOrder,
): EventSection[] {
  if (grouping === 'year') return groupEventsByYear(events);

  const groups: RecordGroup[] =
    grouping === 'artist' ? groupEventsByArtist(events) : groupEventsByVenue(events);
  return sortRecordGroups(groups, order).map((group) => ({
    key: group.record.id,
    title: group.record.name,
    record: group.record,
    events: group.events,
  }));
}

export function flattenSections(sections: readonly EventSection[]): {
  items: EventListItem[];
  headerIndexes: number[];
} {
  const items: EventListItem[] = [];
  const headerIndexes: number[] = [];
  for (const section of sections) {
    headerIndexes.push(items.length);
    items.push({ section, event: null });
    for (const event of section.events) items.push({ section, event });
  }
  return { items, headerIndexes };
}
