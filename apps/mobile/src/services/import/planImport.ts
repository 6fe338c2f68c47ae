import { getLocalDate } from '../../domain/dates';
import { inferDateOrder, type DateOrderInference } from '../../domain/import/dates/dateOrder';
import {
  combineRows,
  createRowOutcome,
  getCombinationKey,
  isCombinable,
  type RowOutcome,
} from '../../domain/import/events/combineRows';
import type { ImportOptions } from '../../domain/import/importOptions';
import type { ImportPlan } from '../../domain/import/importPlan';
import { readRow } from '../../domain/import/rows/readRow';
import { listRequiredOptions } from '../../domain/import/rows/requiredOptions';
import { createRowContext, type RowContext } from '../../domain/import/rows/rowContext';
import { listOrderDependentDates } from '../../domain/import/rows/rowDates';
import type { ImportTable } from '../../domain/import/table/importTable';
import type { PlanContext } from './importContext';
import { matchStoredEvents } from './matchStoredEvents';
import { createVenueResolver } from './resolveVenues';
import { createScheduler, type Scheduler } from './scheduler';

async function decideDateOrder(rowContext: RowContext, scheduler: Scheduler): Promise<DateOrderInference> {
  const values = await scheduler.mapItems(rowContext.rows, (row) => listOrderDependentDates(row, rowContext));
  const inference = inferDateOrder(values.flat(), rowContext.getColumnName('date'));
  return { ...inference, dateOrder: rowContext.options.dateOrder ?? inference.dateOrder };
}

async function combineOutcomes(
  outcomes: readonly RowOutcome[],
  options: ImportOptions,
  scheduler: Scheduler,
): Promise<RowOutcome[]> {
  const hasRowPerSong = options.columnMapping.includes('song');
  const rows = outcomes.filter((outcome) => 'rowNumbers' in outcome);
  const groups = await scheduler.groupItems(rows, (row) =>
    isCombinable(row.draft) ? getCombinationKey(row.draft) : row,
  );
  const combinedGroups = await scheduler.mapItems([...groups.values()], (group) =>
    combineRows(group, hasRowPerSong),
  );
  return [...combinedGroups.flat(), ...outcomes.filter((outcome) => 'reason' in outcome)];
}

/** Computes what importing `table` would do, without writing. Rejects with an AbortError if `signal` aborts. */
export async function planImport(
  context: PlanContext,
  table: ImportTable,
  options: ImportOptions,
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const scheduler = createScheduler(signal);
  const rowContext = createRowContext(table, options, getLocalDate(context.clock.getNow()));
  const dateDecision = await decideDateOrder(rowContext, scheduler);
  const requiredOptions = listRequiredOptions(options, dateDecision);

  const readableRows = requiredOptions.length === 0 ? rowContext.rows : [];
  // Without a required option, a null order means that every order gives the same dates.
  const rowValues = await scheduler.mapItems(readableRows, (row) =>
    readRow(row, rowContext, dateDecision.dateOrder ?? 'dmy'),
  );
  const venueCells = rowValues.map((values) => values.venueCells);
  const resolveVenue = await createVenueResolver(context, table, venueCells, scheduler);
  const rowOutcomes = await scheduler.mapItems(rowValues, (values) =>
    createRowOutcome(values, resolveVenue(values.venueCells)),
  );

  const rules = { isOwnExport: table.isOwnExport, comparesRoles: options.columnMapping.includes('role') };
  const outcomes = table.isOwnExport ? rowOutcomes : await combineOutcomes(rowOutcomes, options, scheduler);
  const events = outcomes
    .filter((outcome) => 'rowNumbers' in outcome)
    .sort((first, second) => (first.rowNumbers[0] ?? 0) - (second.rowNumbers[0] ?? 0));
  const source = { events, rules };
  const matches = await matchStoredEvents(context.database, source, scheduler);

  const rejectedRows = [...outcomes.filter((outcome) => 'reason' in outcome), ...matches.rejectedRows];
  const writtenEvents = [...matches.readyEvents, ...matches.extendedEvents];
  return {
    ...dateDecision,
    ...matches,
    requiredOptions,
    rowCount: rowContext.rows.length,
    combinedRowCount: writtenEvents.reduce((count, event) => count + event.rowNumbers.length - 1, 0),
    rejectedRows: rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    source,
  };
}
