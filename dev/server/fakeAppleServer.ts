import fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';
import { APPLE_ISSUER, type AppleSettings } from '../../apps/server/src/adapters/httpAppleIdentity';

const CLIENT_ID = 'com.example.concerthistory';
const TEAM_ID = 'FAKETEAMID';
const SIGNING_KEY_ID = 'fake-signing-key';
const TOKEN_LIFETIME_SECONDS = 600;

type FormRoute = { Body: URLSearchParams };

export interface FakeAppleServer {
  url: string;
  settings: AppleSettings;
  revokedSubjects: string[];
  /** Returns what Apple's sign-in sheet gives the app. `claims` override those of a valid token. */
  createAuthorization(
    claims: JWTPayload & { sub: string; nonce: string },
  ): Promise<{ identityToken: string; authorizationCode: string }>;
  close(): Promise<void>;
}

/** Serves Apple's key, token and revocation endpoints on loopback, for the production adapter to call. */
export async function startFakeAppleServer(): Promise<FakeAppleServer> {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const subjectsByCode = new Map<string | null, string>();
  const subjectsByRefreshToken = new Map<string | null, string>();
  const revokedSubjects: string[] = [];

  function signIdentityToken(claims: JWTPayload): Promise<string> {
    const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey);
  }

  async function isClientValid(form: URLSearchParams): Promise<boolean> {
    const expectedClaims = { issuer: TEAM_ID, subject: CLIENT_ID, audience: APPLE_ISSUER, maxTokenAge: '1h' };
    const verification = jwtVerify(form.get('client_secret') ?? '', clientKeys.publicKey, expectedClaims);
    return (await verification.catch(() => null)) !== null && form.get('client_id') === CLIENT_ID;
  }

  const app = fastify();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body.toString())),
  );
  app.addHook<FormRoute>('preHandler', async ({ method, body }, reply) => {
    if (method === 'POST' && !(await isClientValid(body)))
      return reply.status(400).send({ error: 'invalid_client' });
  });
  app.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }],
  }));
  app.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    const sub = subjectsByCode.get(body.get('code'));
    subjectsByCode.delete(body.get('code'));
    if (!sub || body.get('grant_type') !== 'authorization_code') {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    const refreshToken = randomUUID();
    subjectsByRefreshToken.set(refreshToken, sub);
    return { refresh_token: refreshToken, id_token: await signIdentityToken({ sub }) };
  });
  app.post<FormRoute>('/auth/revoke', ({ body }, reply) => {
    const subject = subjectsByRefreshToken.get(body.get('token'));
    if (subject && body.get('token_type_hint') === 'refresh_token') revokedSubjects.push(subject);
    return reply.send();
  });

  const privateKey = await exportPKCS8(clientKeys.privateKey);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    settings: { clientId: CLIENT_ID, teamId: TEAM_ID, keyId: 'FAKEKEYID0', privateKey },
    revokedSubjects,
    async createAuthorization(claims) {
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, claims.sub);
      return { identityToken: await signIdentityToken(claims), authorizationCode };
    },
    close: () => app.close(),
  };
}
