import { MAX_PUSH_BYTES } from '@concert-history/protocol/limits';
import { createEmptyChanges, type Changes } from '@concert-history/protocol/sync';
import type { PendingRecord } from './readPendingRecords';

/** In UTF-16 code units. Each takes at most 3 bytes in UTF-8, which leaves a quarter for the envelope. */
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;

/** Keeps the order of `records`, and each batch within the server's body limit. */
export function splitIntoBatches(records: readonly PendingRecord[]): Changes[] {
  const batches: Changes[] = [];
  let batch: Changes | undefined;
  let batchLength = 0;

  for (const { listName, record } of records) {
    const recordLength = JSON.stringify(record).length;
    if (!batch || batchLength + recordLength > MAX_BATCH_LENGTH) {
      batch = createEmptyChanges();
      batches.push(batch);
      batchLength = 0;
    }
    const list: object[] = batch[listName];
    list.push(record);
    batchLength += recordLength;
  }
  return batches;
}
