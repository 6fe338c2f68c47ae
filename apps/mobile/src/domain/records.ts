export type EventId = string;
export type ArtistId = string;
export type VenueId = string;
export type PhotoId = string;
export type OwnerId = string;

/** `YYYY-MM-DD`: a calendar day without a time zone. */
export type IsoDate = string;
/** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. Never pass it to `new Date`, which shifts the day. */
export type EventDate = string;
/** The result of `Date.prototype.toISOString`. String order equals time order. */
export type IsoDateTime = string;

export type EventRole = 'attended' | 'played';
export type LocationPrecision = 'exact' | 'city' | 'unknown';

/** `local`: never reached the server. `pending`: changed since it last did. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface Artist {
  id: ArtistId;
  name: string;
}

export interface VenueFields {
  name: string;
  city: string | null;
  countryCode: string | null;
  lat: number | null;
  lng: number | null;
  locationPrecision: LocationPrecision;
  providerPlaceId: string | null;
}

export interface Venue extends VenueFields {
  id: VenueId;
}

/** A stored venue, or one without `id` that is created together with its first event. */
export interface VenueDraft extends VenueFields {
  id?: VenueId;
}

export interface EventFields {
  date: EventDate;
  endDate: IsoDate | null;
  role: EventRole;
  title: string | null;
  tourName: string | null;
  note: string | null;
  rating: number | null;
  companions: string | null;
  /** One song per line. */
  setlist: string | null;
  cancelled: boolean;
}

export interface ConcertEvent extends EventFields {
  id: EventId;
  /** Billing order, headliner first. */
  artistIds: ArtistId[];
  venueId: VenueId;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
  syncState: SyncState;
}

/** An event with its references resolved. `artists` omits rows that sync has not delivered yet. */
export interface EventSummary extends ConcertEvent {
  artists: Artist[];
  venue: Venue;
}

/** The input of `saveEvent`. Without `openedEvent`, it creates an event. */
export interface EventDraft extends EventFields {
  /** The event as it was when the editor opened. Only the differences from it are written. */
  openedEvent?: EventSummary;
  artistNames: string[];
  venue: VenueDraft;
}

/** Every live record of one database. `events` is sorted newest first. */
export interface Catalog {
  events: EventSummary[];
  artists: Artist[];
  venues: Venue[];
}
