import type { Account, Session } from '@concert-history/protocol/account';
import type { OwnerId } from '../../domain/records';
import type { KeyValueStorage } from '../../ports/keyValueStorage';
import type { StorageContext } from './accountContext';

// The account is stored with the app's data, and its refresh token in secure storage. A reinstallation on iOS
// keeps only the token, and a restore from a backup only the account.
const ACCOUNT_KEY = 'account';
const CREDENTIAL_KEY = 'sessionCredential';

interface StoredCredential {
  ownerId: OwnerId;
  refreshToken: string;
}

async function readJsonItem<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const storedValue = await storage.getItem(key);
  return storedValue === null ? null : (JSON.parse(storedValue) as Value);
}

/** Returns the signed-in account without a network request. Discards the token of a previous installation. */
export async function restoreAccount(context: StorageContext): Promise<Account | null> {
  const account = await readJsonItem<Account>(context.preferenceStorage, ACCOUNT_KEY);
  if (!account) await context.secureStorage.removeItem(CREDENTIAL_KEY);
  return account;
}

/** Never returns the token of an account other than `ownerId`. */
export async function getRefreshToken(context: StorageContext, ownerId: OwnerId): Promise<string | null> {
  const credential = await readJsonItem<StoredCredential>(context.secureStorage, CREDENTIAL_KEY);
  return credential?.ownerId === ownerId ? credential.refreshToken : null;
}

export async function storeSession(
  context: StorageContext,
  { account, refreshToken }: Session,
): Promise<void> {
  const credential: StoredCredential = { ownerId: account.ownerId, refreshToken };
  await context.secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
  await context.preferenceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function clearSession(context: StorageContext): Promise<void> {
  await context.preferenceStorage.removeItem(ACCOUNT_KEY);
  await context.secureStorage.removeItem(CREDENTIAL_KEY);
}
