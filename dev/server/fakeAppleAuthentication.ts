import type {
  AppleAuthentication,
  AppleAuthorization,
} from '../../apps/mobile/src/ports/account/appleAuthentication';

// This file imports no Node module, so the browser preview can bundle it.

export const APPLE_AUTHORIZATION_PATH = '/dev/apple-authorization';

/** Authorizes at once as `subject`, with a token that the dev server at `baseUrl` signs. */
export function createFakeAppleAuthentication(
  baseUrl: string,
  subject = 'preview-user',
): AppleAuthentication {
  return {
    isAvailable: () => Promise.resolve(true),
    async requestAuthorization(nonce) {
      const response = await fetch(baseUrl + APPLE_AUTHORIZATION_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ sub: subject, nonce }),
      });
      if (!response.ok) throw new Error(`${APPLE_AUTHORIZATION_PATH} returned status=${response.status}`);
      return (await response.json()) as AppleAuthorization;
    },
  };
}
