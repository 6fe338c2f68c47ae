import type { AppleCredentials, Session } from '@concert-history/protocol/account';
import { upsertAppleAccount } from '../../database/account/accountRepository';
import { consumeAppleNonce, insertAppleNonce } from '../../database/account/challengeRepository';
import type { AppleIdentity } from '../../ports/appleIdentity';
import { addMilliseconds, MINUTE_MS } from '../durations';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { encryptAppleToken, generateToken, getKeyedHash } from './secrets';
import { createSession } from './sessions';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export function requireAppleIdentity({ appleIdentity }: ServiceContext): AppleIdentity {
  if (!appleIdentity) throw new RequestError('appleNotConfigured', 'Sign in with Apple is not configured');
  return appleIdentity;
}

/** The nonce is single use, so an identity token cannot be replayed. */
export async function createAppleNonce(context: ServiceContext): Promise<{ nonce: string }> {
  const { database, clock, secret } = context;
  requireAppleIdentity(context);
  const nonce = generateToken();
  const expiresAt = addMilliseconds(clock.getNow(), NONCE_LIFETIME_MS);
  await insertAppleNonce(database, getKeyedHash(secret, 'appleNonce', nonce), expiresAt);
  return { nonce };
}

export async function signInWithApple(
  context: ServiceContext,
  { identityToken, authorizationCode, nonce }: AppleCredentials,
): Promise<Session> {
  const { database, clock, secret } = context;
  const appleIdentity = requireAppleIdentity(context);
  const subject = await appleIdentity.verifyIdentityToken(identityToken, nonce);
  if (subject === null) throw new RequestError('invalidCredentials', 'identityToken is invalid');

  const isNonceValid = await consumeAppleNonce(
    database,
    getKeyedHash(secret, 'appleNonce', nonce),
    clock.getNow(),
  );
  if (!isNonceValid) throw new RequestError('invalidCredentials', 'nonce is unknown, expired or used');

  const appleToken = await appleIdentity.exchangeAuthorizationCode(authorizationCode, subject);
  if (appleToken === null) throw new RequestError('invalidCredentials', 'authorizationCode is invalid');

  const account = await upsertAppleAccount(database, subject, await encryptAppleToken(secret, appleToken));
  return createSession(context, account);
}
