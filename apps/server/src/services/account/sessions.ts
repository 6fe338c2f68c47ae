import type { Account, Session } from '@concert-history/protocol/account';
import { idSchema } from '@concert-history/protocol/records';
import { jwtVerify, SignJWT } from 'jose';
import { hasAccount } from '../../database/account/accountRepository';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
  type SessionIds,
} from '../../database/account/sessionRepository';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../durations';
import { createAccountDeletedError, RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { deriveKey, generateToken, getKeyedHash } from './secrets';

export type SessionContext = Pick<ServiceContext, 'database' | 'clock' | 'secret'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_IDLE_LIFETIME_MS = 365 * DAY_MS;

function signAccessToken(
  { secret, clock }: SessionContext,
  { sessionId, ownerId }: SessionIds,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(ownerId)
    .setExpirationTime(addMilliseconds(clock.getNow(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveKey(secret, 'accessToken'));
}

export async function createSession(context: SessionContext, { ownerId, email }: Account): Promise<Session> {
  // The prefix lets `rejectDeletedAccount` tell a deleted account from a revoked session.
  const refreshToken = `${ownerId}.${generateToken()}`;
  const sessionIds = await insertSession(context.database, {
    ownerId,
    tokenHash: getKeyedHash(context.secret, 'refreshToken', refreshToken),
    expiresAt: addMilliseconds(context.clock.getNow(), SESSION_IDLE_LIFETIME_MS),
  });
  return {
    account: { ownerId, email },
    refreshToken,
    accessToken: await signAccessToken(context, sessionIds),
  };
}

async function rejectDeletedAccount({ database }: SessionContext, refreshToken: string): Promise<void> {
  const { data: ownerId } = idSchema.safeParse(refreshToken.split('.')[0]);
  if (ownerId && !(await hasAccount(database, ownerId))) throw createAccountDeletedError();
}

/** The refresh token stays valid, so a lost response or a restored database signs nobody out. */
export async function refreshSession(
  context: SessionContext,
  refreshToken: string,
): Promise<{ accessToken: string }> {
  const now = context.clock.getNow();
  const sessionIds = await extendSession(context.database, {
    tokenHash: getKeyedHash(context.secret, 'refreshToken', refreshToken),
    now,
    expiresAt: addMilliseconds(now, SESSION_IDLE_LIFETIME_MS),
  });
  if (sessionIds) return { accessToken: await signAccessToken(context, sessionIds) };

  await rejectDeletedAccount(context, refreshToken);
  throw new RequestError('unauthorized', 'refreshToken is invalid, expired or revoked');
}

export async function revokeSession(context: SessionContext, refreshToken: string): Promise<void> {
  await rejectDeletedAccount(context, refreshToken);
  await deleteSession(context.database, getKeyedHash(context.secret, 'refreshToken', refreshToken));
}

/** Returns the owner id. It also checks the session, so that a revocation takes effect at once. */
export async function verifyAccessToken(
  { database, secret, clock }: SessionContext,
  accessToken: string,
): Promise<string> {
  const token = await jwtVerify<{ sid: string }>(accessToken, deriveKey(secret, 'accessToken'), {
    algorithms: ['HS256'],
    currentDate: clock.getNow(),
  }).catch(() => undefined);
  const session = token && (await findSession(database, token.payload.sid));
  if (!session)
    throw new RequestError('unauthorized', 'The bearer token is missing, invalid, expired or revoked');
  return session.ownerId;
}
