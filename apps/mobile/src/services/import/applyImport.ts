import type { ImportPlan } from '../../domain/import/importPlan';
import type { WriteContext } from '../serviceContext';
import { buildReceipt, type ImportReceipt } from './importReceipt';
import { matchStoredEvents } from './matchStoredEvents';
import { createScheduler, ImportAbortedError } from './scheduler';
import { writeRows } from './writeRows';

export type ApplyImportResult = { status: 'imported'; receipt: ImportReceipt } | { status: 'cancelled' };

export interface ApplyImportOptions {
  signal?: AbortSignal;
  /** Receives the fraction of rows written, up to 1. */
  onProgress?: (fraction: number) => void;
}

/** Writes `plan` in one transaction. After a failure or a cancellation, the database is unchanged. */
export async function applyImport(
  context: WriteContext,
  plan: ImportPlan,
  { signal, onProgress }: ApplyImportOptions = {},
): Promise<ApplyImportResult> {
  if (plan.requiredOptions.length > 0) {
    throw new Error(`Cannot apply a plan with requiredOptions=${plan.requiredOptions.join()}`);
  }

  const scheduler = createScheduler(signal);
  try {
    return await context.database.transaction().execute(async (transaction) => {
      // A sync, an edit or a second tap may have stored some of the events since the plan was made.
      const matches = await matchStoredEvents(transaction, plan.source, scheduler);
      const receipt = await buildReceipt({ ...context, database: transaction }, matches, scheduler);
      const events = [...receipt.createdEvents, ...receipt.extendedEvents.map((event) => event.writtenRow)];
      const rowsByTable = { artists: receipt.createdArtists, venues: receipt.createdVenues, events };
      await writeRows(transaction, rowsByTable, scheduler, onProgress);
      return { status: 'imported', receipt };
    });
  } catch (error) {
    if (error instanceof ImportAbortedError) return { status: 'cancelled' };
    throw error;
  }
}
