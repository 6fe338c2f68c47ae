import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { openGazetteerAsset } from '../../../src/adapters/places/gazetteerAsset';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const mockLocalUri = (localUri) =>
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });

test('the directory stays an encoded URI, which the native module decodes', async () => {
  mockLocalUri('file:///bundle/Concert%20History.app/assets/gazetteer.db');

  await openGazetteerAsset(7);

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'gazetteer.db',
    undefined,
    'file:///bundle/Concert%20History.app/assets',
  );
});

test('an asset without a local file is an error', async () => {
  mockLocalUri(null);

  await expect(openGazetteerAsset(7)).rejects.toThrow('assetId=7');
});
