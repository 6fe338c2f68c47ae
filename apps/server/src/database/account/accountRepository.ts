import type { Account } from '@concert-history/protocol/account';
import type { Database, Schema } from '../schema';

const ACCOUNT_COLUMNS = ['id as ownerId', 'email'] as const;

export type AccountDeletion = Schema['account_deletions'];

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<(Account & { passwordHash: string | null }) | undefined> {
  return database
    .selectFrom('accounts')
    .select([...ACCOUNT_COLUMNS, 'password_hash as passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function hasAccount(database: Database, ownerId: string): Promise<boolean> {
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', ownerId)
    .executeTakeFirst();
  return account !== undefined;
}

/** Serializes the transaction with every other write to the account. Returns undefined if it is deleted. */
export function lockAccount(
  transaction: Database,
  ownerId: string,
): Promise<{ passwordHash: string | null } | undefined> {
  return transaction
    .selectFrom('accounts')
    .select('password_hash as passwordHash')
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined if `email` already has an account. */
export function insertEmailAccount(
  database: Database,
  email: string,
  passwordHash: string,
): Promise<Account | undefined> {
  return database
    .insertInto('accounts')
    .values({ email, password_hash: passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirst();
}

/** Returns undefined if `email` has no account. */
export function updatePasswordHash(
  database: Database,
  email: string,
  passwordHash: string,
): Promise<Account | undefined> {
  return database
    .updateTable('accounts')
    .set({ password_hash: passwordHash })
    .where('email', '=', email)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirst();
}

export function upsertAppleAccount(
  database: Database,
  subject: string,
  encryptedToken: string,
): Promise<Account> {
  return database
    .insertInto('accounts')
    .values({ apple_subject: subject, encrypted_apple_token: encryptedToken })
    .onConflict((conflict) =>
      conflict.column('apple_subject').doUpdateSet({ encrypted_apple_token: encryptedToken }),
    )
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Deletes every row of the account, and records the cleanup that remains outside the database. */
export function deleteAccountRows(database: Database, ownerId: string): Promise<AccountDeletion | undefined> {
  return database
    .with('deleted_account', (query) =>
      query.deleteFrom('accounts').where('id', '=', ownerId).returning(['id', 'encrypted_apple_token']),
    )
    .insertInto('account_deletions')
    .columns(['owner_id', 'encrypted_apple_token'])
    .expression((query) => query.selectFrom('deleted_account').selectAll())
    .returningAll()
    .executeTakeFirst();
}

export function listAccountDeletions(database: Database): Promise<AccountDeletion[]> {
  return database.selectFrom('account_deletions').selectAll().execute();
}

export async function removeAccountDeletion(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('account_deletions').where('owner_id', '=', ownerId).execute();
}
