import { describeRefusal, describeRejection } from '../../apps/mobile/src/domain/import/importMessages';
import type { ImportOptions } from '../../apps/mobile/src/domain/import/importOptions';
import type { ImportedEvent, ImportPlan } from '../../apps/mobile/src/domain/import/importPlan';
import type { ImportTable } from '../../apps/mobile/src/domain/import/table/importTable';
import { detectImportOptions } from '../../apps/mobile/src/services/import/detectImportOptions';
import type { PlanContext } from '../../apps/mobile/src/services/import/importContext';
import { planImport } from '../../apps/mobile/src/services/import/planImport';
import { readImportFile } from '../../apps/mobile/src/services/import/readImportFile';

/** Throws the message that the app shows if the file is refused. */
export async function readTableOrThrow(bytes: Uint8Array): Promise<ImportTable> {
  const result = await readImportFile(bytes);
  if (result.status === 'read') return result.table;
  const { title, remedy } = describeRefusal(result.cause);
  throw new Error(`${title}. ${remedy}`);
}

/** Runs the steps that precede the app's preview screen. */
export async function planFile(
  context: PlanContext,
  bytes: Uint8Array,
  overrides: Partial<ImportOptions> = {},
): Promise<ImportPlan> {
  const table = await readTableOrThrow(bytes);
  return planImport(context, table, { ...(await detectImportOptions(context, table)), ...overrides });
}

function summarizeEvent({ draft }: ImportedEvent): object {
  const { artistNames, venue, ...fields } = draft;
  const { name, city, countryCode, lat, lng, locationPrecision } = venue;
  return { ...fields, artists: artistNames, venue: name, city, countryCode, lat, lng, locationPrecision };
}

export function summarizePlan(plan: ImportPlan): object {
  return {
    events: plan.readyEvents.map(summarizeEvent),
    rejectedRows: plan.rejectedRows.map(({ rowNumber, reason }) => ({
      rowNumber,
      reason: describeRejection(reason),
    })),
    requiredOptions: plan.requiredOptions,
  };
}
