import type { EventSummary, IsoDate } from '../records';

/** What an event row needs besides its event. A hook builds it and the list components consume it. */
export interface EventRowContext {
  today: IsoDate;
  onSelect: (event: EventSummary) => void;
  onDelete: (event: EventSummary) => void;
}
