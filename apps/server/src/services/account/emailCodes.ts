import type { CodeConfirmation, CodeRequest, Session } from '@concert-history/protocol/account';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@concert-history/protocol/limits';
import { randomInt } from 'node:crypto';
import {
  findAccountByEmail,
  insertEmailAccount,
  updatePasswordHash,
} from '../../database/account/accountRepository';
import {
  consumeEmailCode,
  replaceEmailCode,
  type EmailCodeHashes,
} from '../../database/account/challengeRepository';
import { deleteOwnerSessions } from '../../database/account/sessionRepository';
import { addMilliseconds, MINUTE_MS } from '../durations';
import { RequestError } from '../requestError';
import type { ServiceContext } from '../serviceContext';
import { buildCodeEmail, NO_CODE_EMAILS } from './codeEmails';
import { hashPassword } from './passwords';
import { enforceAddressLimit, resetAddressLimit } from './rateLimits';
import { getKeyedHash } from './secrets';
import { createSession } from './sessions';

const MAX_ATTEMPT_COUNT = 5;

function getCodeHashes(secret: string, { email, purpose }: CodeRequest, code: string): EmailCodeHashes {
  return {
    addressHash: getKeyedHash(secret, 'emailCode', `${purpose}:${email}`),
    codeHash: getKeyedHash(secret, 'emailCode', `${purpose}:${email}:${code}`),
  };
}

function createInvalidCodeError(): RequestError {
  return new RequestError(
    'invalidCode',
    `code is wrong, expired, used or past ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/** Sends one email and stores one code whether or not the address has an account. It creates no account. */
export async function sendEmailCode(context: ServiceContext, request: CodeRequest): Promise<void> {
  const { database, clock, mailer, secret } = context;
  const { email, purpose } = request;
  await enforceAddressLimit(context, 'hourlyCodeEmails', email);
  await enforceAddressLimit(context, 'dailyCodeEmails', email);

  const hasAccount = (await findAccountByEmail(database, email)) !== undefined;
  const isApplicable = purpose === 'passwordReset' ? hasAccount : !hasAccount;
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const expiresAt = addMilliseconds(clock.getNow(), EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceEmailCode(database, getCodeHashes(secret, request, code), expiresAt);
  await mailer.sendMail({
    to: email,
    ...(isApplicable ? buildCodeEmail(purpose, code) : NO_CODE_EMAILS[purpose]),
  });
}

/** Creates the account or replaces its password, revokes its sessions, and starts a new one. */
export async function confirmEmailCode(
  context: ServiceContext,
  confirmation: CodeConfirmation,
): Promise<Session> {
  const { database, clock, secret } = context;
  const { email, purpose, code, password } = confirmation;
  const isCodeValid = await consumeEmailCode(database, getCodeHashes(secret, confirmation, code), {
    now: clock.getNow(),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  if (!isCodeValid) throw createInvalidCodeError();

  const passwordHash = await hashPassword(password);
  await resetAddressLimit(context, 'signInAttempts', email);
  return database.transaction().execute(async (transaction) => {
    const storePassword = purpose === 'registration' ? insertEmailAccount : updatePasswordHash;
    const account = await storePassword(transaction, email, passwordHash);
    if (!account) throw createInvalidCodeError();

    await deleteOwnerSessions(transaction, account.ownerId);
    return createSession({ ...context, database: transaction }, account);
  });
}
