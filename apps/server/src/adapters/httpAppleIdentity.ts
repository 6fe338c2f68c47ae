import { createRemoteJWKSet, decodeJwt, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleIdentity } from '../ports/appleIdentity';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const TIMEOUT_MS = 10_000;
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenResponseSchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.string() }),
]);

export interface AppleSettings {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** PKCS #8 in PEM format. */
  privateKey: string;
}

export async function createHttpAppleIdentity(
  settings: AppleSettings,
  baseUrl: string,
): Promise<AppleIdentity> {
  const { clientId, teamId, keyId } = settings;
  const privateKey = await importPKCS8(settings.privateKey, 'ES256');
  const publicKeys = createRemoteJWKSet(new URL('/auth/keys', baseUrl), { timeoutDuration: TIMEOUT_MS });

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    return fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      try {
        const { payload } = await jwtVerify(identityToken, publicKeys, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: clientId,
          requiredClaims: ['exp'],
        });
        return payload.nonce === nonce ? (payload.sub ?? null) : null;
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },
    async exchangeAuthorizationCode(code, subject) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const body = tokenResponseSchema.parse(await response.json());
      if ('refresh_token' in body)
        return decodeJwt(body.id_token).sub === subject ? body.refresh_token : null;
      if (body.error === 'invalid_grant') return null;
      throw Object.assign(new Error(`Apple refused the code exchange with error=${body.error}`), {
        code: body.error,
      });
    },
    async revokeRefreshToken(token) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple refused the revocation with status=${response.status}`);
    },
  };
}
