import { countChanges, type Changes, type PushResponse } from '@concert-history/protocol/sync';
import { setSyncedTexts, updateConflictStates } from '../../../database/sync/conflictRepository';
import { getCursor, setCursor } from '../../../database/sync/cursorRepository';
import { countPendingRows, markChangesSynced } from '../../../database/sync/pendingRepository';
import { hasErrorCode } from '../../../domain/sync/apiError';
import type { HeldBackRow } from '../../../domain/sync/syncStatus';
import { settleBoth } from '../settleBoth';
import type { SyncContext } from '../syncContext';
import { readPendingRecords, type PendingRecord, type PushScope } from './readPendingRecords';
import { splitIntoBatches } from './splitIntoBatches';

export interface PushResult {
  status: 'ok' | 'stale' | 'quotaExceeded';
  heldBackRows: HeldBackRow[];
}

async function pushBatch(context: SyncContext, changes: Changes): Promise<PushResult['status']> {
  const { database, syncApi, sendAuthorized, changeBuffer } = context;
  const cursor = await getCursor(database);
  let response: PushResponse;
  try {
    response = await sendAuthorized((options) => syncApi.pushChanges({ cursor, changes }, options));
  } catch (error) {
    if (hasErrorCode(error, 'quotaExceeded')) return 'quotaExceeded';
    throw error;
  }
  if (response.status === 'stale') return 'stale';

  const hasConflictChanged = await database.transaction().execute(async (transaction) => {
    await markChangesSynced(transaction, changes);
    await setSyncedTexts(transaction, changes.events);
    await setCursor(transaction, response.cursor);
    return updateConflictStates(transaction);
  });
  if (hasConflictChanged) changeBuffer.markDataChanged();
  else changeBuffer.addSyncedEvents(changes.events);
  return 'ok';
}

/** Pushes every valid pending row in `scope`. Stops at the first batch that the server refuses. */
export async function pushChanges(context: SyncContext, scope: PushScope): Promise<PushResult> {
  const { database, maxRowCount, reportProgress } = context;
  const totalCount = await countPendingRows(database);
  const heldBackRows: HeldBackRow[] = [];
  let completedCount = 0;
  let hasMoreRows = totalCount > 0;

  /** Returns null after the last chunk. */
  async function readNextChunk(recordsInFlight: PendingRecord[]): Promise<PendingRecord[] | null> {
    if (!hasMoreRows) return null;
    const excludedIds = [
      ...heldBackRows.map((row) => row.id),
      ...recordsInFlight.map(({ record }) => record.id),
    ];
    const chunk = await readPendingRecords(database, { excludedIds, maxRowCount }, scope);
    heldBackRows.push(...chunk.heldBackRows);
    hasMoreRows = chunk.records.length + chunk.heldBackRows.length === maxRowCount;
    return chunk.records;
  }

  async function pushChunk(records: PendingRecord[]): Promise<PushResult['status']> {
    for (const changes of splitIntoBatches(records)) {
      reportProgress({ phase: 'push', completedCount: Math.min(completedCount, totalCount), totalCount });
      const status = await pushBatch(context, changes);
      if (status !== 'ok') return status;
      completedCount += countChanges(changes);
    }
    return 'ok';
  }

  let records = await readNextChunk([]);
  while (records) {
    const [status, nextRecords] = await settleBoth(pushChunk(records), readNextChunk(records));
    if (status !== 'ok') return { status, heldBackRows };
    records = nextRecords;
  }
  return { status: 'ok', heldBackRows };
}
