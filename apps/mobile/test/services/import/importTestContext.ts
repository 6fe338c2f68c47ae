import { planFile, summarizePlan } from '../../../../../dev/import/importPreview';
import { loadCatalog } from '../../../src/database/records/catalogRepository';
import { applyImport } from '../../../src/services/import/applyImport';
import { createTestGazetteer } from '../../database/gazetteer/testGazetteer';
import { createTestContext } from '../../support/testContext';

const placeSearch = createTestGazetteer();

export function createImportContext() {
  return createTestContext({ placeSearch });
}

export function planLines(context, lines, overrides = {}) {
  return planFile(context, Buffer.from(lines.join('\n')), overrides);
}

/** The output of `import:preview` for a file with `lines`. */
export async function previewLines(lines, overrides = {}) {
  return summarizePlan(await planLines(await createImportContext(), lines, overrides));
}

export async function importLines(context, lines, overrides = {}) {
  return (await applyImport(context, await planLines(context, lines, overrides))).receipt;
}

export async function listStoredLineups(context) {
  const { events } = await loadCatalog(context.database);
  return events.map((event) => event.artists.map((artist) => artist.name));
}
