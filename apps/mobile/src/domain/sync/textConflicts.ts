import { MAX_NOTE_LENGTH, MAX_SETLIST_LENGTH } from '@concert-history/protocol/limits';
import type { EventId } from '../records';

const TEXT_FIELDS = ['note', 'setlist'] as const;

export type TextField = (typeof TEXT_FIELDS)[number];
export type EventTexts = Record<TextField, string | null>;

export const MAX_TEXT_LENGTHS: Record<TextField, number> = {
  note: MAX_NOTE_LENGTH,
  setlist: MAX_SETLIST_LENGTH,
};

/** A note or setlist that lost a conflict. The event holds the current text. */
export interface TextConflict {
  eventId: EventId;
  field: TextField;
  otherText: string;
}

export type ConflictChoice = 'keepCurrent' | 'useOther' | 'keepBoth';

/** Returns the non-empty texts of `discardedVersion` that differ from both `keptVersion` and `baseVersion`. */
export function findDiscardedTexts(
  keptVersion: EventTexts & { id: EventId },
  discardedVersion: EventTexts,
  baseVersion?: EventTexts,
): TextConflict[] {
  return TEXT_FIELDS.flatMap((field) => {
    const otherText = discardedVersion[field];
    if (!otherText || otherText === keptVersion[field] || otherText === baseVersion?.[field]) return [];
    return { eventId: keptVersion.id, field, otherText };
  });
}

export function getChosenText(
  choice: ConflictChoice,
  currentText: string | null,
  otherText: string,
): string | null {
  if (choice === 'keepCurrent') return currentText;
  return choice === 'keepBoth' && currentText ? `${currentText}\n\n${otherText}` : otherText;
}
