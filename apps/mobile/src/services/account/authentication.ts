import type {
  Account,
  CodeConfirmation,
  CodeRequest,
  Credentials,
  Session,
} from '@concert-history/protocol/account';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../../domain/sync/apiError';
import type { AccountContext } from './accountContext';
import { clearSession, getRefreshToken, restoreAccount, storeSession } from './sessionStorage';

const COMMON_ERROR_CODES = ['invalidRequest', 'rateLimited', 'unreachable'] as const;

/** `failed`: the server reported an error of its own. */
export interface AccountFailure<Code = never> {
  status: Code | (typeof COMMON_ERROR_CODES)[number] | 'failed';
}

export interface SignedIn {
  status: 'signedIn';
  account: Account;
}

function toFailure<Code extends ApiErrorCode>(
  error: unknown,
  ...expectedCodes: Code[]
): AccountFailure<Code> {
  if (hasErrorCode(error, ...expectedCodes)) return { status: error.code };
  if (hasErrorCode(error, ...COMMON_ERROR_CODES)) return { status: error.code };
  if (error instanceof ApiError) return { status: 'failed' };
  throw error;
}

async function startSession(context: AccountContext, session: Session): Promise<SignedIn> {
  await storeSession(context, session);
  return { status: 'signedIn', account: session.account };
}

/** Starts a registration or a password reset. Calling it again sends a new code, which replaces the first. */
export async function requestEmailCode(
  context: AccountContext,
  { email, purpose }: CodeRequest,
): Promise<{ status: 'sent' } | AccountFailure> {
  try {
    await context.accountApi.requestEmailCode({ email, purpose });
    return { status: 'sent' };
  } catch (error) {
    return toFailure<never>(error);
  }
}

/** Completes a registration or a password reset, and signs in. */
export async function confirmEmailCode(
  context: AccountContext,
  confirmation: CodeConfirmation,
): Promise<SignedIn | AccountFailure<'invalidCode'>> {
  try {
    return await startSession(context, await context.accountApi.confirmEmailCode(confirmation));
  } catch (error) {
    return toFailure(error, 'invalidCode');
  }
}

export async function signInWithPassword(
  context: AccountContext,
  credentials: Credentials,
): Promise<SignedIn | AccountFailure<'invalidCredentials'>> {
  try {
    return await startSession(context, await context.accountApi.signIn(credentials));
  } catch (error) {
    return toFailure(error, 'invalidCredentials');
  }
}

/** Rejects if Apple's sheet fails for a reason other than cancellation. */
export async function signInWithApple(
  context: AccountContext,
): Promise<SignedIn | { status: 'cancelled' } | AccountFailure<'invalidCredentials' | 'appleNotConfigured'>> {
  try {
    const { nonce } = await context.accountApi.createAppleNonce();
    const authorization = await context.appleAuthentication.requestAuthorization(nonce);
    if (authorization.status === 'cancelled') return authorization;

    const { identityToken, authorizationCode } = authorization;
    const session = await context.accountApi.signInWithApple({ nonce, identityToken, authorizationCode });
    return await startSession(context, session);
  } catch (error) {
    return toFailure(error, 'invalidCredentials', 'appleNotConfigured');
  }
}

/**
 * Works offline. The account's database and photos stay on the device, so pending changes sync at its next
 * sign-in. A deleted account has no next sign-in, so it stays signed in. Stop the sync scheduler first.
 */
export async function signOut(context: AccountContext): Promise<{ status: 'signedOut' | 'accountDeleted' }> {
  const account = await restoreAccount(context);
  const refreshToken = account && (await getRefreshToken(context, account.ownerId));
  try {
    if (refreshToken !== null) await context.accountApi.signOut(refreshToken);
  } catch (error) {
    if (hasErrorCode(error, 'accountDeleted')) return { status: 'accountDeleted' };
    // The only copy of the token is erased below, and the server expires the unused session.
    if (!(error instanceof ApiError)) throw error;
  }
  await clearSession(context);
  return { status: 'signedOut' };
}
