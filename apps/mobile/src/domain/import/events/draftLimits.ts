import {
  MAX_ARTISTS_PER_EVENT,
  MAX_COMPANIONS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SETLIST_LENGTH,
} from '@concert-history/protocol/limits';
import type { EventDraft } from '../../records';
import type { LimitedField, RejectionReason } from '../importPlan';

function checkLength(
  field: LimitedField,
  text: string | null | undefined,
  maxLength: number,
): RejectionReason | null {
  return text && text.length > maxLength ? { cause: 'textTooLong', field, maxLength } : null;
}

/** Text is never truncated: an event that the server would refuse is rejected instead. */
export function findLimitViolation(draft: EventDraft): RejectionReason | null {
  if (draft.artistNames.length > MAX_ARTISTS_PER_EVENT) return { cause: 'tooManyArtists' };
  const longArtistName = draft.artistNames.find((name) => name.length > MAX_NAME_LENGTH);
  return (
    checkLength('artist', longArtistName, MAX_NAME_LENGTH) ??
    checkLength('venue', draft.venue.name, MAX_NAME_LENGTH) ??
    checkLength('city', draft.venue.city, MAX_NAME_LENGTH) ??
    checkLength('title', draft.title, MAX_NAME_LENGTH) ??
    checkLength('tourName', draft.tourName, MAX_NAME_LENGTH) ??
    checkLength('companions', draft.companions, MAX_COMPANIONS_LENGTH) ??
    checkLength('note', draft.note, MAX_NOTE_LENGTH) ??
    checkLength('setlist', draft.setlist, MAX_SETLIST_LENGTH)
  );
}
