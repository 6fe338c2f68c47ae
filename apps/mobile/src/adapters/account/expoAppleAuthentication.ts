import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import type { AppleAuthentication } from '../../ports/account/appleAuthentication';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

/** `isConfigured` states whether the server of this build has Sign in with Apple configured. */
export function createExpoAppleAuthentication({
  isConfigured,
}: {
  isConfigured: boolean;
}): AppleAuthentication {
  return {
    isAvailable: async () => isConfigured && (await isAvailableAsync()),
    async requestAuthorization(nonce) {
      try {
        // Accounts are keyed on the token's subject, so neither the name nor the email address is requested.
        const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes: [] });
        if (!identityToken || !authorizationCode) {
          throw new Error('The Apple credential lacks identityToken or authorizationCode');
        }
        return { status: 'authorized', identityToken, authorizationCode };
      } catch (error) {
        if (isCancellation(error)) return { status: 'cancelled' };
        throw error;
      }
    },
  };
}
