import { z } from 'zod';
import { loadCatalog } from '../../../apps/mobile/src/database/records/catalogRepository';
import { getLocalDate } from '../../../apps/mobile/src/domain/dates';
import type { IsoDate } from '../../../apps/mobile/src/domain/records';
import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import { openOwnerDatabase } from '../../../apps/mobile/src/services/openOwnerDatabase';
import { addManualPhotos } from '../../../apps/mobile/src/services/photos/photoEditing';
import { loadPreferences, updatePreferences } from '../../../apps/mobile/src/services/preferences';
import type { ServiceContext } from '../../../apps/mobile/src/services/serviceContext';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createStagePhotoUri } from '../fakes/photos/stagePhoto';
import { createDatasetFromDrafts } from './draftDataset';
import { generateDataset, insertDataset, type Dataset } from './generatedDataset';
import { createLongNameEvents } from './longNameEvents';
import { createSampleAssets } from './sampleAssets';
import { createSampleEvents } from './sampleEvents';

export const sampleDataOptionsSchema = z.object({
  data: z.enum(['none', 'sample', 'long', 'random']).default('none'),
  // The remaining options apply to `random` data.
  events: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce.number().int().default(1),
  profile: z.enum(['fan', 'musician']).default('fan'),
});

type SampleDataOptions = z.infer<typeof sampleDataOptionsSchema>;

function createDataset({ data, events, seed, profile }: SampleDataOptions, today: IsoDate): Dataset {
  if (data === 'random') return generateDataset({ eventCount: events, seed, profile });
  return createDatasetFromDrafts(data === 'long' ? createLongNameEvents(today) : createSampleEvents(today));
}

async function fillDatabase(context: ServiceContext, dataset: Dataset): Promise<void> {
  await insertDataset(context.database, dataset);
  const eventWithSetlist = dataset.events.find((event) => event.setlist !== null);
  if (eventWithSetlist) await addManualPhotos(context, eventWithSetlist.id, [createStagePhotoUri('manual')]);
  await updatePreferences(context, { hasSeenWelcome: true });
}

/** Fills the database on the first launch, and the fake photo library, which is in memory, on every launch. */
export async function seedSampleData(
  dependencies: Dependencies & FakeDevice,
  options: SampleDataOptions,
): Promise<void> {
  if (options.data === 'none') return;

  const today = getLocalDate(dependencies.clock.getNow());
  const context = { ...dependencies, ...(await openOwnerDatabase(dependencies, null)) };
  if (!(await loadPreferences(context)).hasSeenWelcome)
    await fillDatabase(context, createDataset(options, today));
  if (options.data !== 'random') {
    const { events } = await loadCatalog(context.database);
    dependencies.photoLibrary.assets.setValue(createSampleAssets(events, today));
  }
  await context.database.destroy();
}
