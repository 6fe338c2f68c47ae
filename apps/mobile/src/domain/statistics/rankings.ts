import { compareStrings, groupByKey } from '../collections';
import {
  groupEventsByArtist,
  groupEventsByVenue,
  sortRecordGroups,
  type RecordGroup,
} from '../events/grouping';
import type { EventSummary, Venue } from '../records';
import { formatLocation } from '../venues/countries';
import { getCityKey } from '../venues/venueIdentity';

export type RankingType = 'artists' | 'venues' | 'cities' | 'countries';

export interface RankingEntry {
  key: string;
  name: string;
  /** Tells namesakes apart: a venue's city, or a city's country. */
  qualifier: string;
  /** In no particular order. */
  events: EventSummary[];
}

type AreaLabel = Omit<RankingEntry, 'events'>;

/** Combines venues into the areas that `getLabel` names. Venues whose area has no name are left out. */
function rankAreas(venueGroups: RecordGroup<Venue>[], getLabel: (venue: Venue) => AreaLabel): RankingEntry[] {
  const venueEntries = venueGroups
    .map(({ record, events }) => ({ ...getLabel(record), events }))
    .filter(({ name }) => name !== '');
  return [...groupByKey(venueEntries, (entry) => entry.key).values()]
    .flatMap((entries) =>
      entries[0] ? { ...entries[0], events: entries.flatMap((entry) => entry.events) } : [],
    )
    .sort(
      (first, second) =>
        second.events.length - first.events.length || compareStrings(first.name, second.name),
    );
}

/** Each ranking is sorted by event count, then by name. An event with two artists counts once for each. */
export function computeRankings(events: readonly EventSummary[]): Record<RankingType, RankingEntry[]> {
  const artistGroups = sortRecordGroups(groupEventsByArtist(events), 'count');
  const venueGroups = sortRecordGroups(groupEventsByVenue(events), 'count');
  return {
    artists: artistGroups.map((group) => ({
      key: group.record.id,
      name: group.record.name,
      qualifier: '',
      events: group.events,
    })),
    venues: venueGroups.map((group) => ({
      key: group.record.id,
      name: group.record.name,
      qualifier: group.record.city ?? '',
      events: group.events,
    })),
    cities: rankAreas(venueGroups, (venue) => ({
      key: getCityKey(venue),
      name: venue.city ?? '',
      qualifier: formatLocation(null, venue.countryCode),
    })),
    countries: rankAreas(venueGroups, ({ countryCode }) => ({
      key: countryCode ?? '',
      name: formatLocation(null, countryCode),
      qualifier: '',
    })),
  };
}
