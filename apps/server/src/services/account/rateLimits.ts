import {
  deleteRequestCount,
  incrementRequestCount,
  type RateWindow,
} from '../../database/account/rateLimitRepository';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { getKeyedHash } from './secrets';

const ADDRESS_LIMITS = {
  signInAttempts: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  hourlyCodeEmails: { maxCount: 5, windowMs: HOUR_MS },
  dailyCodeEmails: { maxCount: 10, windowMs: DAY_MS },
};

type LimitName = keyof typeof ADDRESS_LIMITS;

export function countRequest(
  { database, clock, secret }: ServiceContext,
  key: string,
  windowMs: number,
): Promise<RateWindow> {
  const now = clock.getNow();
  const keyHash = getKeyedHash(secret, 'rateLimit', key);
  return incrementRequestCount(database, keyHash, { now, expiresAt: addMilliseconds(now, windowMs) });
}

/** Applies whether or not `email` has an account. */
export async function enforceAddressLimit(
  context: ServiceContext,
  limitName: LimitName,
  email: string,
): Promise<void> {
  const { maxCount, windowMs } = ADDRESS_LIMITS[limitName];
  const { requestCount, expiresAt } = await countRequest(context, `${limitName}:${email}`, windowMs);
  if (requestCount > maxCount) {
    throw new RequestError(
      'rateLimited',
      `Limit ${limitName}=${maxCount} applies until ${expiresAt.toISOString()}`,
    );
  }
}

export function resetAddressLimit(
  { database, secret }: ServiceContext,
  limitName: LimitName,
  email: string,
): Promise<void> {
  return deleteRequestCount(database, getKeyedHash(secret, 'rateLimit', `${limitName}:${email}`));
}
