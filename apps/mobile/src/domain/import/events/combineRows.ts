import { getDatePrecision } from '../../dates';
import type { EventDraft, VenueDraft } from '../../records';
import { getNameKey } from '../../text';
import type { ImportedEvent, RejectedRow, RejectionReason } from '../importPlan';
import type { RowValues } from '../rows/readRow';
import { getVenueKeys, isNamedVenue } from '../venues/venueComparison';
import { findLimitViolation } from './draftLimits';
import { mergeDrafts } from './mergeDrafts';

export type RowOutcome = ImportedEvent | RejectedRow;

export function rejectEvent({ rowNumbers, draft }: ImportedEvent, reason: RejectionReason): RejectedRow[] {
  return rowNumbers.map((rowNumber) => ({ rowNumber, reason, draft }));
}

export function createRowOutcome(values: RowValues, venue: VenueDraft): RowOutcome {
  const { rowNumber, fields, artistNames } = values;
  const draft: EventDraft = { ...fields, artistNames, venue };
  const reason = values.rejectionReason ?? findLimitViolation(draft);
  if (!reason) return { rowNumbers: [rowNumber], draft };

  const { date, ...undatedDraft } = draft;
  return { rowNumber, reason, draft: date === '' ? undatedDraft : draft };
}

/** A partial date or an unknown venue does not identify an event. */
export function isCombinable(draft: EventDraft): boolean {
  return getDatePrecision(draft.date) === 'day' && isNamedVenue(draft.venue);
}

/** Equal for rows that may be one event. An artist who cancelled does not join those who played. */
export function getCombinationKey({ date, role, cancelled, venue }: EventDraft): string {
  return `${date}\n${role}\n${cancelled}\n${getVenueKeys(venue).venueKey}\n${venue.lat}\n${venue.lng}`;
}

/** Equal for the same artists in any order. */
function getLineupKey(draft: EventDraft): string {
  return draft.artistNames.map(getNameKey).sort().join('\n');
}

/**
 * Merges rows with one combination key. If all have the same artists, they stay separate (an early and a
 * late show), unless the file has a row per song.
 */
export function combineRows(rows: readonly ImportedEvent[], hasRowPerSong: boolean): readonly RowOutcome[] {
  const drafts = rows.map((row) => row.draft);
  const [first, ...others] = drafts;
  if (!first || others.length === 0) return rows;
  if (!hasRowPerSong && new Set(drafts.map(getLineupKey)).size === 1) return rows;

  const draft = mergeDrafts(first, others);
  // A song can be played twice.
  if (hasRowPerSong) draft.setlist = drafts.flatMap(({ setlist }) => setlist ?? []).join('\n') || null;
  const reason = findLimitViolation(draft);
  if (reason) return rows.flatMap((row) => rejectEvent(row, reason));
  return [{ rowNumbers: rows.flatMap((row) => row.rowNumbers), draft }];
}
