import { countChanges, INITIAL_CURSOR, type Cursor, type PullResponse } from '@concert-history/protocol/sync';
import { getCursor, resetSyncState, setCursor } from '../../../database/sync/cursorRepository';
import { settleBoth } from '../settleBoth';
import type { SyncContext } from '../syncContext';
import { applyPulledChanges } from './applyPulledChanges';

type PullPage = Extract<PullResponse, { status: 'ok' }>;

function requestPage(
  { syncApi, sendAuthorized, maxRowCount }: SyncContext,
  cursor: Cursor,
): Promise<PullResponse> {
  return sendAuthorized((options) => syncApi.pullChanges({ cursor, maxRowCount }, options));
}

async function storePage(
  { database, changeBuffer }: SyncContext,
  { changes, cursor }: PullPage,
): Promise<void> {
  if (countChanges(changes) === 0) return;
  await database.transaction().execute(async (transaction) => {
    await applyPulledChanges(transaction, changes);
    await setCursor(transaction, cursor);
  });
  changeBuffer.markDataChanged();
}

/** Stores every page after the device's cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let startCursor = await getCursor(context.database);
  let response = await requestPage(context, startCursor);

  while (response.status === 'reset' || response.cursor.revision < response.headRevision) {
    if (response.status === 'reset') {
      await resetSyncState(context.database);
      context.changeBuffer.markDataChanged();
      startCursor = INITIAL_CURSOR;
      response = await requestPage(context, startCursor);
    } else {
      context.reportProgress({
        phase: 'pull',
        completedCount: response.cursor.revision - startCursor.revision,
        totalCount: response.headRevision - startCursor.revision,
      });
      [response] = await settleBoth(requestPage(context, response.cursor), storePage(context, response));
    }
  }
  await storePage(context, response);
}
