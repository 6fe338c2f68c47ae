import { groupByKey } from '../collections';
import { getDateParts, getDatePrecision, getUtcMidnight, getYear, MONTHS } from '../dates';
import type { Artist, EventSummary } from '../records';

export interface YearSummary {
  year: number;
  events: EventSummary[];
  countryCount: number;
  /** Artists whose first event is in this year. */
  newArtistCount: number;
  /** The first events of those artists. */
  newArtistEvents: EventSummary[];
}

/** Adds the year's artists to `seenArtists`. `events` is sorted oldest first. */
function summarizeYear(year: number, events: EventSummary[], seenArtists: Set<Artist>): YearSummary {
  const previousArtistCount = seenArtists.size;
  const countryCodes = new Set<string>();
  const newArtistEvents: EventSummary[] = [];

  for (const event of events) {
    const artistCount = seenArtists.size;
    for (const artist of event.artists) seenArtists.add(artist);
    if (seenArtists.size > artistCount) newArtistEvents.push(event);
    if (event.venue.countryCode !== null) countryCodes.add(event.venue.countryCode);
  }
  return {
    year,
    events,
    countryCount: countryCodes.size,
    newArtistCount: seenArtists.size - previousArtistCount,
    newArtistEvents,
  };
}

/** One entry per year from the first event to the last, including years without any. `events` is sorted newest first. */
export function summarizeYears(events: readonly EventSummary[]): YearSummary[] {
  const eventsByYear = groupByKey([...events].reverse(), (event) => getYear(event.date));
  const lastYear = Math.max(...eventsByYear.keys());
  const seenArtists = new Set<Artist>();
  const summaries: YearSummary[] = [];
  for (let year = Math.min(...eventsByYear.keys()); year <= lastYear; year++) {
    summaries.push(summarizeYear(year, eventsByYear.get(year) ?? [], seenArtists));
  }
  return summaries;
}

/** A date without a month is left out. */
export function groupEventsByMonth(
  events: readonly EventSummary[],
): { month: number; events: EventSummary[] }[] {
  const eventsByMonth = groupByKey(events, ({ date }) =>
    getDatePrecision(date) === 'year' ? null : getDateParts(date).month,
  );
  return MONTHS.map((month) => ({ month, events: eventsByMonth.get(month) ?? [] }));
}

/** Monday first, so that the weekend is in one piece. Sunday is 0. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** A date without a day is left out. */
export function groupEventsByWeekday(
  events: readonly EventSummary[],
): { weekday: number; events: EventSummary[] }[] {
  const eventsByWeekday = groupByKey(events, ({ date }) =>
    getDatePrecision(date) === 'day' ? getUtcMidnight(date).getUTCDay() : null,
  );
  return WEEKDAYS.map((weekday) => ({ weekday, events: eventsByWeekday.get(weekday) ?? [] }));
}
