import {
  confirmEmailCode,
  requestEmailCode,
  signInWithApple,
  signInWithPassword,
  signOut,
} from '../../../apps/mobile/src/services/account/authentication';
import { getRefreshToken, restoreAccount } from '../../../apps/mobile/src/services/account/sessionStorage';
import { insertTestEvent } from '../../../apps/mobile/test/support/testContext';
import { generateEmail, setUpTestServer, TEST_PASSWORD } from '../../../apps/server/test/support/testServer';
import { createMemoryStorage } from '../../../dev/mobile/fakes/memoryStorage';
import {
  createDevice,
  interceptNextRequest,
  listEvents,
  openAccount,
  openSignedOutDatabase,
  signInDevice,
  signInTwoDevices,
  syncDevices,
} from '../support/testDevice';
import { addManualPhoto, listFilePaths } from '../support/testPhotos';

const server = setUpTestServer();

async function setPassword(device, email, purpose) {
  await requestEmailCode(device, { email, purpose });
  return confirmEmailCode(device, {
    email,
    purpose,
    code: server.mailer.getEmailedCode(email),
    password: TEST_PASSWORD,
  });
}

test('a registration is restored at the next launch without a request', async () => {
  const device = createDevice(server);
  const email = generateEmail();
  const { account } = await setPassword(device, email, 'registration');
  device.network.requestNames = [];

  expect(await restoreAccount(device)).toEqual({ ownerId: account.ownerId, email });
  expect(device.network.requestNames).toEqual([]);
});

test('a wrong code is an expected outcome', async () => {
  const confirmation = {
    email: generateEmail(),
    purpose: 'registration',
    code: '000000',
    password: TEST_PASSWORD,
  };

  expect(await confirmEmailCode(createDevice(server), confirmation)).toEqual({ status: 'invalidCode' });
});

test.each([
  ['invalidCredentials', true],
  ['unreachable', false],
])('a sign-in that ends as %s leaves the device signed out', async (expectedStatus, isOnline) => {
  const device = createDevice(server);
  device.network.isOnline = isOnline;

  const result = await signInWithPassword(device, { email: generateEmail(), password: TEST_PASSWORD });

  expect(result).toEqual({ status: expectedStatus });
  expect(await restoreAccount(device)).toBeNull();
});

test('Sign in with Apple gives a session that syncs', async () => {
  const device = createDevice(server);

  const { account } = await signInWithApple(device);

  expect(await (await openAccount(device, account)).scheduler.syncNow()).toBe('synced');
});

test("cancelling Apple's sheet is an expected outcome", async () => {
  const appleAuthentication = { requestAuthorization: async () => ({ status: 'cancelled' }) };

  expect(await signInWithApple({ ...createDevice(server), appleAuthentication })).toEqual({
    status: 'cancelled',
  });
});

test('sign-out revokes the session on the server', async () => {
  const phone = await signInDevice(server);
  const refreshToken = await getRefreshToken(phone, phone.ownerId);

  await signOut(phone);

  await expect(phone.accountApi.refreshSession(refreshToken, {})).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('sign-out works offline', async () => {
  const phone = await signInDevice(server);
  phone.network.isOnline = false;

  await signOut(phone);

  expect(await getRefreshToken(phone, phone.ownerId)).toBeNull();
  expect(await restoreAccount(phone)).toBeNull();
});

test('an event and a photo that are pending at sign-out sync after the next sign-in', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  const photo = await addManualPhoto(phone, (await insertTestEvent(phone)).id);
  await phone.scheduler.stop();
  await signOut(phone);

  await syncDevices(await signInDevice(server, { device: phone, account: phone.account }), tablet);

  expect(await listEvents(tablet)).toHaveLength(1);
  expect(listFilePaths(tablet)).toEqual([photo.filePath]);
});

test.each(['refreshSession', 'pullChanges', 'pushChanges'])(
  'switching accounts during %s moves no row between them',
  async (requestName) => {
    const otherPhone = await signInDevice(server);
    const otherEvent = await insertTestEvent(otherPhone);
    await syncDevices(otherPhone);
    const phone = await signInDevice(server);
    const ownEvent = await insertTestEvent(phone);
    let switchedPhone;
    interceptNextRequest(phone, requestName, async (sendRequest) => {
      await signOut(phone);
      switchedPhone = await signInDevice(server, { device: phone, account: otherPhone.account });
      return sendRequest();
    });

    await phone.scheduler.syncNow();
    await syncDevices(switchedPhone);

    expect(await listEvents(phone)).toMatchObject([{ id: ownEvent.id }]);
    expect(await listEvents(switchedPhone)).toMatchObject([{ id: otherEvent.id }]);
    expect(await listEvents(await openSignedOutDatabase(phone))).toEqual([]);
  },
);

test('after a password reset elsewhere, the session is expired until the user signs in again', async () => {
  const phone = await signInDevice(server);
  await setPassword(createDevice(server), phone.account.email, 'passwordReset');
  expect(await phone.scheduler.syncNow()).toBe('sessionExpired');

  await signInWithPassword(phone, { email: phone.account.email, password: TEST_PASSWORD });

  expect(await phone.scheduler.syncNow()).toBe('synced');
});

test('a reinstallation that keeps secure storage is signed out, and the token is erased', async () => {
  const phone = await signInDevice(server);
  const reinstalledPhone = { ...createDevice(server), secureStorage: phone.secureStorage };

  expect(await restoreAccount(reinstalledPhone)).toBeNull();
  expect(await getRefreshToken(reinstalledPhone, phone.ownerId)).toBeNull();
  expect(reinstalledPhone.network.requestNames).toEqual([]);
});

test('a phone restored from a backup shows its events and asks for a sign-in', async () => {
  const phone = await signInDevice(server);
  await insertTestEvent(phone);
  const device = { ...phone, secureStorage: createMemoryStorage() };

  const restoredPhone = await openAccount(device, await restoreAccount(device));

  expect(await listEvents(restoredPhone)).toHaveLength(1);
  expect(await restoredPhone.scheduler.syncNow()).toBe('sessionExpired');
});
