import { getDatePrecision } from './dates';
import { formatSupportNames, getEventTitle } from './events/eventTitle';
import type { EventSummary, IsoDate } from './records';
import { formatVenueAddress } from './venues/countries';

/** An all-day entry. `lastDay` is inclusive. */
export interface CalendarEntry {
  title: string;
  location: string;
  firstDay: IsoDate;
  lastDay: IsoDate;
}

/** Returns null for a partial date. */
export function buildCalendarEntry(event: EventSummary): CalendarEntry | null {
  if (getDatePrecision(event.date) !== 'day') return null;

  const titleParts = [
    event.cancelled && 'Cancelled:',
    getEventTitle(event),
    formatSupportNames(event),
    `at ${event.venue.name}`,
  ];
  return {
    title: titleParts.filter(Boolean).join(' '),
    location: formatVenueAddress(event.venue),
    firstDay: event.date,
    lastDay: event.endDate ?? event.date,
  };
}
