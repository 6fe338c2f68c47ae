import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { createExpoAppleAuthentication } from '../../../src/adapters/account/expoAppleAuthentication';

jest.mock('expo-apple-authentication', () => ({ isAvailableAsync: jest.fn(), signInAsync: jest.fn() }));

const appleAuthentication = createExpoAppleAuthentication({ isConfigured: true });

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with isConfigured=%s and device support=%s, availability is %s',
  async (isConfigured, isSupported, expected) => {
    isAvailableAsync.mockResolvedValue(isSupported);

    expect(await createExpoAppleAuthentication({ isConfigured }).isAvailable()).toBe(expected);
  },
);

test('the nonce is passed unchanged, and no personal data is requested', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', user: 'subject' });

  const authorization = await appleAuthentication.requestAuthorization('nonce-1');

  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce-1', requestedScopes: [] });
  expect(authorization).toEqual({ status: 'authorized', identityToken: 'token', authorizationCode: 'code' });
});

test('a cancellation is an expected outcome', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await appleAuthentication.requestAuthorization('nonce-1')).toEqual({ status: 'cancelled' });
});

test('a credential without an identity token is an error', async () => {
  signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });

  await expect(appleAuthentication.requestAuthorization('nonce-1')).rejects.toThrow('identityToken');
});
