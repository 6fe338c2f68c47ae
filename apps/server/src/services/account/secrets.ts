import { compactDecrypt, CompactEncrypt } from 'jose';
import { createHmac, randomBytes } from 'node:crypto';

type KeyPurpose = 'accessToken' | 'refreshToken' | 'emailCode' | 'rateLimit' | 'appleNonce' | 'appleToken';

export function deriveKey(secret: string, purpose: KeyPurpose): Buffer {
  return createHmac('sha256', secret).update(purpose).digest();
}

/** Without `secret`, a copy of the database does not allow testing guesses of `value`. */
export function getKeyedHash(secret: string, purpose: KeyPurpose, value: string): string {
  return createHmac('sha256', deriveKey(secret, purpose)).update(value).digest('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function encryptAppleToken(secret: string, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret, 'appleToken'));
}

export async function decryptAppleToken(secret: string, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveKey(secret, 'appleToken'));
  return Buffer.from(plaintext).toString();
}
