import type { EventDate, EventDraft, EventId } from '../records';
import type { DateOrder } from './importOptions';

export type LimitedField =
  'artist' | 'venue' | 'city' | 'title' | 'tourName' | 'companions' | 'note' | 'setlist';

export type RejectionReason =
  | { cause: 'missingDate' | 'missingArtist' | 'extraCells' | 'tooManyArtists' }
  | { cause: 'invalidDate' | 'missingYear' | 'otherDateOrder' | 'futurePartialDate'; text: string }
  | { cause: 'conflictingYear'; text: string; year: number }
  | { cause: 'textTooLong'; field: LimitedField; maxLength: number };

export interface RejectedRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  reason: RejectionReason;
  /** Every value that could be read. */
  draft: Partial<EventDraft>;
}

/** An event that one or more rows describe. */
export interface ImportedEvent {
  rowNumbers: number[];
  draft: EventDraft;
}

/** A stored event that gains artists. `draft` is its content after the import. */
export interface ExtendedEvent extends ImportedEvent {
  eventId: EventId;
  addedArtistNames: string[];
}

export interface DuplicateRow {
  rowNumber: number;
  eventId: EventId;
}

/** A value of the date column, with its meaning under each order in which it is a date. */
export interface DateExample {
  text: string;
  choices: { dateOrder: DateOrder; date: EventDate }[];
}

export type RequiredOption = 'columns' | 'dateOrder' | 'artist';

export interface MatchRules {
  /** In this app's own export, each row is a complete event. */
  isOwnExport: boolean;
  /** False if the role is only the default, which does not tell two events apart. */
  comparesRoles: boolean;
}

export interface EventMatches {
  readyEvents: ImportedEvent[];
  extendedEvents: ExtendedEvent[];
  duplicateRows: DuplicateRow[];
  rejectedRows: RejectedRow[];
}

/**
 * While `requiredOptions` has entries, the lists are empty. Otherwise `rowCount` equals `combinedRowCount`
 * plus the lengths of `readyEvents`, `extendedEvents`, `duplicateRows` and `rejectedRows`.
 */
export interface ImportPlan extends EventMatches {
  requiredOptions: RequiredOption[];
  /** Excludes empty, title and header rows. */
  rowCount: number;
  /** Rows that were merged into the ready or extended event of an earlier row. */
  combinedRowCount: number;
  /** The chosen or inferred order. Null if it is required, or if no value depends on it. */
  dateOrder: DateOrder | null;
  /** The orders to offer. Empty if no value depends on the order. */
  availableDateOrders: DateOrder[];
  /** The most ambiguous date of the file. */
  dateExample: DateExample | null;
  /** The input of `applyImport`, which repeats the match in case the database has changed. */
  source: { events: ImportedEvent[]; rules: MatchRules };
}
