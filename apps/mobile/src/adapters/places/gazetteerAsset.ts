import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../ports/sqlConnection';
import { wrapExpoDatabase } from '../storage/expoSqlConnection';

/**
 * Opens the bundled gazetteer where expo-asset provides it: in the app bundle, or in the cache directory under
 * a name that contains its content hash. Neither is part of a backup, and an update never opens an old copy.
 */
export async function openGazetteerAsset(assetId: number): Promise<SqlConnection> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`No localUri for gazetteer assetId=${assetId}`);

  const separatorIndex = localUri.lastIndexOf('/');
  const fileName = localUri.slice(separatorIndex + 1);
  return wrapExpoDatabase(await openDatabaseAsync(fileName, undefined, localUri.slice(0, separatorIndex)));
}
