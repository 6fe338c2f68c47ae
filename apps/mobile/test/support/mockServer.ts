import { createEmptyChanges } from '@concert-history/protocol/sync';
import { randomUUID } from 'node:crypto';

export const TEST_SESSION = {
  account: { ownerId: '7b0e3c1a-52d4-4f6b-9a80-1c2d3e4f5a6b', email: 'fan@example.com' },
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
};

/**
 * API ports that accept everything, for screen tests, which run on fake timers.
 * The integration and end-to-end tests use the real server.
 */
export function createMockServer() {
  return {
    hasServer: true,
    accountApi: {
      requestEmailCode: jest.fn(async () => {}),
      confirmEmailCode: jest.fn(async () => TEST_SESSION),
      signIn: jest.fn(async () => TEST_SESSION),
      createAppleNonce: jest.fn(async () => ({ nonce: 'nonce' })),
      signInWithApple: jest.fn(async () => ({
        ...TEST_SESSION,
        account: { ...TEST_SESSION.account, email: null },
      })),
      refreshSession: jest.fn(async () => TEST_SESSION),
      signOut: jest.fn(async () => {}),
      deleteAccount: jest.fn(async () => {}),
    },
    syncApi: {
      pullChanges: jest.fn(async ({ cursor }) => ({
        status: 'ok',
        changes: createEmptyChanges(),
        cursor,
        headRevision: cursor.revision,
      })),
      pushChanges: jest.fn(async ({ cursor }) => ({
        status: 'ok',
        cursor: { revision: cursor.revision + 1, commitId: randomUUID() },
      })),
      uploadPhoto: jest.fn(),
      downloadPhoto: jest.fn(),
    },
    appleAuthentication: {
      isAvailable: jest.fn(async () => true),
      requestAuthorization: jest.fn(async () => ({
        status: 'authorized',
        identityToken: 'token',
        authorizationCode: 'code',
      })),
    },
  };
}
