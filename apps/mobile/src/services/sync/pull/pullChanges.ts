import {
  INITIAL_CURSOR,
  pulledChangesSchema,
  type Cursor,
  type PullEnvelope,
} from '@concert-history/protocol/sync';
import { getCursor, resetSyncState, setCursor } from '../../../database/sync/cursorRepository';
import { settleBoth } from '../settleBoth';
import type { SyncContext } from '../syncContext';
import { applyPulledChanges } from './applyPulledChanges';

type PullPage = Extract<PullEnvelope, { status: 'ok' }>;

function requestPage(
  { syncApi, sendAuthorized, maxRowCount }: SyncContext,
  cursor: Cursor,
): Promise<PullEnvelope> {
  return sendAuthorized((options) => syncApi.pullChanges({ cursor, maxRowCount }, options));
}

async function storePage(
  { database, changeBuffer }: SyncContext,
  { changes, cursor }: PullPage,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await applyPulledChanges(transaction, pulledChangesSchema.parse(changes));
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
  if (response.cursor.revision > startCursor.revision) await storePage(context, response);
}
