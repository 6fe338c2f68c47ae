import { RETENTION_DAYS } from '@concert-history/protocol/limits';
import { DAY_MS } from '../dates';
import type { IsoDateTime } from '../records';

/** Days until the purge, rounded up. At least 1, because the purge runs only at launch. */
export function countRemainingRetentionDays(deletedAt: IsoDateTime, now: Date): number {
  const elapsedDayCount = Math.max(0, Math.floor((now.getTime() - Date.parse(deletedAt)) / DAY_MS));
  return Math.max(1, RETENTION_DAYS - elapsedDayCount);
}
