import type { EventSummary } from '../records';

export interface Milestone {
  ordinal: number;
  event: EventSummary;
}

const MILESTONE_ORDINALS = [1, 10, 50, 100, 250, 500, 1000, 2500, 5000, 10_000];

/** `events` is sorted newest first. */
export function findMilestones(events: readonly EventSummary[]): Milestone[] {
  return MILESTONE_ORDINALS.flatMap((ordinal) => {
    const event = events.at(-ordinal);
    return event ? { ordinal, event } : [];
  });
}

/** The events that share the highest rating. */
export function findBestRatedEvents(events: readonly EventSummary[]): EventSummary[] {
  const maxRating = events.reduce((max, event) => Math.max(max, event.rating ?? 0), 0);
  return events.filter((event) => event.rating === maxRating);
}
