import type { EventSummary } from '../records';

/** The festival's title, else the headliner's name. It also selects the cover art. */
export function getEventTitle(event: EventSummary): string {
  return event.title ?? event.artists[0]?.name ?? 'Unknown artist';
}

/** The names of the artists that `getEventTitle` does not show. */
export function getSupportNames(event: EventSummary): string[] {
  return event.artists.slice(event.title === null ? 1 : 0).map((artist) => artist.name);
}

/** "with A", "with A and B" or "with A, B and 7 more". Null without support. */
export function formatSupportNames(event: EventSummary): string | null {
  const names = getSupportNames(event);
  if (names.length === 0) return null;
  if (names.length <= 2) return `with ${names.join(' and ')}`;
  return `with ${names.slice(0, 2).join(', ')} and ${names.length - 2} more`;
}
