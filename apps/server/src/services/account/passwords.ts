import { hash, verify } from '@node-rs/argon2';

/** The library's algorithm defaults to argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode the same accented letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does the same work without `passwordHash`, so the duration does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
