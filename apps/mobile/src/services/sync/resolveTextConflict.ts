import { upsertRows } from '../../database/bulkStatements';
import { getEventRow } from '../../database/records/eventRepository';
import { deleteTextConflict } from '../../database/sync/conflictRepository';
import { applyRowChanges } from '../../database/syncColumns';
import {
  getChosenText,
  MAX_TEXT_LENGTHS,
  type ConflictChoice,
  type TextConflict,
} from '../../domain/sync/textConflicts';
import type { ServiceContext } from '../serviceContext';

/** `tooLong`: both texts together exceed the field's limit, and the conflict remains. */
export interface ResolveConflictResult {
  status: 'resolved' | 'tooLong';
}

/** Resolving a conflict a second time changes nothing. */
export function resolveTextConflict(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  conflict: TextConflict,
  choice: ConflictChoice,
): Promise<ResolveConflictResult> {
  const { eventId, field, otherText } = conflict;
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventRow = await getEventRow(transaction, eventId);
    const chosenText = getChosenText(choice, eventRow[field], otherText);
    if (chosenText !== null && chosenText.length > MAX_TEXT_LENGTHS[field]) return { status: 'tooLong' };

    const wasUnresolved = await deleteTextConflict(transaction, conflict);
    if (wasUnresolved && chosenText !== eventRow[field]) {
      await upsertRows(transaction, 'events', [applyRowChanges(eventRow, { [field]: chosenText }, now)]);
    }
    return { status: 'resolved' };
  });
}
