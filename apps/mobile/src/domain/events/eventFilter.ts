import { memoizeByIdentity } from '../collections';
import type { Artist, EventRole, EventSummary, Venue } from '../records';
import { createQueryMatcher, getSearchKey, normalizeSearchText } from '../search';
import { isVenue } from './grouping';

export type RoleFilter = EventRole | 'all';

export const getRecordSearchKey = memoizeByIdentity((record: Artist | Venue) =>
  isVenue(record)
    ? `${getSearchKey(record.name)} ${getSearchKey(record.city ?? '')}`
    : getSearchKey(record.name),
);

const getEventSearchKey = memoizeByIdentity((event: EventSummary) => {
  const keys = [...event.artists, event.venue].map(getRecordSearchKey);
  const freeText = [event.title, event.tourName, event.companions, event.note].filter(Boolean).join(' ');
  if (freeText !== '') keys.push(normalizeSearchText(freeText));
  return keys.join(' ');
});

/** Built on the first search of each `events` array. After a save, only the changed event is recomputed. */
const getEventSearchKeys = memoizeByIdentity((events: readonly EventSummary[]) =>
  events.map(getEventSearchKey),
);

export function searchEvents(events: readonly EventSummary[], query: string): readonly EventSummary[] {
  if (query.trim() === '') return events;

  const searchKeys = getEventSearchKeys(events);
  const matchesQuery = createQueryMatcher(query);
  return events.filter((_, index) => matchesQuery(searchKeys[index] ?? ''));
}

export function filterEventsByRole(
  events: readonly EventSummary[],
  role: RoleFilter,
): readonly EventSummary[] {
  return role === 'all' ? events : events.filter((event) => event.role === role);
}

export function hasBothRoles(events: readonly EventSummary[]): boolean {
  return events.some((event) => event.role !== events[0]?.role);
}
