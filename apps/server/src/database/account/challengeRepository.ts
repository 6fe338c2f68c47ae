import type { Database } from '../schema';

export interface EmailCodeHashes {
  addressHash: string;
  codeHash: string;
}

export async function replaceEmailCode(
  database: Database,
  { addressHash, codeHash }: EmailCodeHashes,
  expiresAt: Date,
): Promise<void> {
  const columns = { code_hash: codeHash, attempt_count: 0, expires_at: expiresAt };
  await database
    .insertInto('email_codes')
    .values({ address_hash: addressHash, ...columns })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(columns))
    .execute();
}

/** Counts the attempt before it compares the code, so that concurrent guesses cannot exceed the limit. */
export async function consumeEmailCode(
  database: Database,
  { addressHash, codeHash }: EmailCodeHashes,
  { now, maxAttemptCount }: { now: Date; maxAttemptCount: number },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('email_codes')
    .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
    .where('address_hash', '=', addressHash)
    .where('attempt_count', '<', maxAttemptCount)
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await database
    .deleteFrom('email_codes')
    .where('address_hash', '=', addressHash)
    .where('code_hash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export async function insertAppleNonce(
  database: Database,
  nonceHash: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .insertInto('apple_nonces')
    .values({ nonce_hash: nonceHash, expires_at: expiresAt })
    .execute();
}

export async function consumeAppleNonce(database: Database, nonceHash: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('apple_nonces')
    .where('nonce_hash', '=', nonceHash)
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
