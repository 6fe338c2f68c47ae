import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import {
  createExpoPreferenceStorage,
  createExpoSecureStorage,
} from '../../../src/adapters/storage/expoKeyValueStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { setItem: jest.fn() } }));

test.each([
  ['getItem', 'getItemAsync', ['key']],
  ['setItem', 'setItemAsync', ['key', 'value']],
  ['removeItem', 'deleteItemAsync', ['key']],
])('%s addresses a keychain item that backups do not migrate', async (method, nativeFunction, parameters) => {
  await createExpoSecureStorage()[method](...parameters);

  expect(SecureStore[nativeFunction]).toHaveBeenCalledWith(...parameters, {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('preferences are stored in SQLite, which backups include', async () => {
  await createExpoPreferenceStorage().setItem('key', 'value');

  expect(Storage.setItem).toHaveBeenCalledWith('key', 'value');
});
