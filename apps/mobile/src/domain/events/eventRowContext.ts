import type { EventId, EventSummary, IsoDate } from '../records';

/** What an event row needs besides its event. A hook builds it and the list components consume it. */
export interface EventRowContext {
  today: IsoDate;
  isSignedIn: boolean;
  coverPhotoUris: ReadonlyMap<EventId, string> | undefined;
  onAddToCalendar: (event: EventSummary) => void;
  onRoute: (event: EventSummary) => void;
  onSelect: (event: EventSummary) => void;
  onDelete: (event: EventSummary) => void;
}
