import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { purgeRowsDeletedBefore } from '../../database/records/purgeRepository';
import { DAY_MS } from '../../domain/dates';
import type { ServiceContext } from '../serviceContext';

type PurgeContext = Pick<ServiceContext, 'database' | 'clock' | 'photoFileStore'>;

export async function purgeExpiredRows({ database, clock, photoFileStore }: PurgeContext): Promise<void> {
  const cutoff = new Date(clock.getNow().getTime() - RETENTION_DAYS * DAY_MS).toISOString();
  const filePaths = await purgeRowsDeletedBefore(database, cutoff);
  for (const filePath of filePaths) await photoFileStore.deleteFile(filePath);
}
