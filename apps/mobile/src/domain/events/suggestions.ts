import { memoizeByIdentity } from '../collections';
import type { Artist, Catalog, Venue } from '../records';
import { createQueryMatcher, getSearchKey } from '../search';
import { deduplicateNames, getNameKey } from '../text';
import { getRecordSearchKey } from './eventFilter';
import { groupEventsByArtist, groupEventsByVenue, type RecordGroup } from './grouping';

export const MAX_SUGGESTION_COUNT = 3;

function appendUnusedRecords<Item extends Artist | Venue>(
  groups: RecordGroup<Item>[],
  records: Item[],
): RecordGroup<Item>[] {
  const storedRecords = new Set(records);
  const usedRecords = new Set(groups.map((group) => group.record));
  return [
    ...groups.filter((group) => storedRecords.has(group.record)),
    ...records.filter((record) => !usedRecords.has(record)).map((record) => ({ record, events: [] })),
  ];
}

/** Every artist, the one with the newest event first. */
export const listArtistGroups = memoizeByIdentity((catalog: Catalog) =>
  appendUnusedRecords(groupEventsByArtist(catalog.events), catalog.artists),
);

/** Every venue, the one with the newest event first. */
export const listVenueGroups = memoizeByIdentity((catalog: Catalog) =>
  appendUnusedRecords(groupEventsByVenue(catalog.events), catalog.venues),
);

/** Names that start with `query` come first, then those with the most events. A blank query keeps the order. */
export function searchRecordGroups<Item extends Artist | Venue>(
  groups: RecordGroup<Item>[],
  query: string,
): RecordGroup<Item>[] {
  if (query.trim() === '') return groups;

  const matchesQuery = createQueryMatcher(query);
  const queryKey = getSearchKey(query);
  return groups
    .filter((group) => matchesQuery(getRecordSearchKey(group.record)))
    .map((group) => ({ group, prefixRank: getRecordSearchKey(group.record).startsWith(queryKey) ? 0 : 1 }))
    .sort(
      (first, second) =>
        first.prefixRank - second.prefixRank || second.group.events.length - first.group.events.length,
    )
    .map(({ group }) => group);
}

export function suggestArtists(
  catalog: Catalog,
  query: string,
  selectedNames: readonly string[],
): RecordGroup<Artist>[] {
  const selectedKeys = new Set(selectedNames.map(getNameKey));
  return searchRecordGroups(listArtistGroups(catalog), query)
    .slice(0, MAX_SUGGESTION_COUNT + selectedKeys.size)
    .filter((group) => !selectedKeys.has(getNameKey(group.record.name)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

const listTours = memoizeByIdentity((catalog: Catalog) => {
  const spellings = new Set(catalog.events.map((event) => event.tourName ?? ''));
  return deduplicateNames([...spellings]).map((name) => ({ name, searchKey: getSearchKey(name) }));
});

/** Newest first. Empty once `query` is a stored tour name. */
export function suggestTourNames(catalog: Catalog, query: string): string[] {
  if (query.trim() === '') return [];

  const matchesQuery = createQueryMatcher(query);
  const tourNames = listTours(catalog)
    .filter((tour) => matchesQuery(tour.searchKey))
    .map((tour) => tour.name);
  return tourNames.includes(query) ? [] : tourNames.slice(0, MAX_SUGGESTION_COUNT);
}
