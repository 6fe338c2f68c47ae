import { z } from 'zod';
import { getLocalDate } from '../../../apps/mobile/src/domain/dates';
import type { IsoDate } from '../../../apps/mobile/src/domain/records';
import type { Dependencies } from '../../../apps/mobile/src/ports/dependencies';
import { openOwnerDatabase } from '../../../apps/mobile/src/services/openOwnerDatabase';
import { loadPreferences, updatePreferences } from '../../../apps/mobile/src/services/preferences';
import { createDatasetFromDrafts } from './draftDataset';
import { generateDataset, insertDataset, type Dataset } from './generatedDataset';
import { createLongNameEvents } from './longNameEvents';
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

/** Fills the database on the first launch of an installation with sample data. */
export async function seedSampleData(dependencies: Dependencies, options: SampleDataOptions): Promise<void> {
  if (options.data === 'none' || (await loadPreferences(dependencies)).hasSeenWelcome) return;

  const { database } = await openOwnerDatabase(dependencies, null);
  await insertDataset(database, createDataset(options, getLocalDate(dependencies.clock.getNow())));
  await database.destroy();
  await updatePreferences(dependencies, { hasSeenWelcome: true });
}
