import { accessTokenSchema, appleNonceSchema, sessionSchema } from '@concert-history/protocol/account';
import type { AccountApi } from '../../ports/account/accountApi';
import { createHttpClient, type HttpRequest } from '../sync/httpClient';

const TIMEOUT_MS = 20_000;
/** Sign-out succeeds on the device whatever the server answers, so it waits only briefly. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

function buildPostRequest(path: string, json?: object): HttpRequest {
  return { method: 'POST', path, json, timeoutMs: TIMEOUT_MS };
}

export function createHttpAccountApi(baseUrl: string): AccountApi {
  const client = createHttpClient(baseUrl);
  return {
    requestEmailCode: (request) => client.requestNoContent(buildPostRequest('/auth/code', request)),
    confirmEmailCode: (confirmation) =>
      client.requestJson(buildPostRequest('/auth/confirm', confirmation), sessionSchema),
    signIn: (credentials) =>
      client.requestJson(buildPostRequest('/auth/sign-in', credentials), sessionSchema),
    createAppleNonce: () => client.requestJson(buildPostRequest('/auth/apple/nonce', {}), appleNonceSchema),
    signInWithApple: (credentials) =>
      client.requestJson(buildPostRequest('/auth/apple', credentials), sessionSchema),
    refreshSession: (refreshToken, options) =>
      client.requestJson(
        { ...options, ...buildPostRequest('/auth/refresh', { refreshToken }) },
        accessTokenSchema,
      ),
    signOut: (refreshToken) =>
      client.requestNoContent({
        ...buildPostRequest('/auth/sign-out', { refreshToken }),
        timeoutMs: SIGN_OUT_TIMEOUT_MS,
      }),
    deleteAccount: (options) =>
      client.requestNoContent({ ...options, method: 'DELETE', path: '/account', timeoutMs: TIMEOUT_MS }),
  };
}
