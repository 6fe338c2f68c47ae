import type { Credentials, Session } from '@concert-history/protocol/account';
import { findAccountByEmail, lockAccount } from '../../database/account/accountRepository';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { verifyPassword } from './passwords';
import { enforceAddressLimit, resetAddressLimit } from './rateLimits';
import { createSession } from './sessions';

function createInvalidCredentialsError(): RequestError {
  return new RequestError('invalidCredentials', 'email or password is wrong');
}

export async function signInWithPassword(
  context: ServiceContext,
  { email, password }: Credentials,
): Promise<Session> {
  await enforceAddressLimit(context, 'signInAttempts', email);
  const account = await findAccountByEmail(context.database, email);
  const isPasswordValid = await verifyPassword(password, account?.passwordHash ?? null);
  if (!account || !isPasswordValid) throw createInvalidCredentialsError();

  await resetAddressLimit(context, 'signInAttempts', email);
  return context.database.transaction().execute(async (transaction) => {
    // A session that is created after a concurrent password reset would escape its revocation.
    const lockedAccount = await lockAccount(transaction, account.ownerId);
    if (lockedAccount?.passwordHash !== account.passwordHash) throw createInvalidCredentialsError();
    return createSession({ ...context, database: transaction }, account);
  });
}
