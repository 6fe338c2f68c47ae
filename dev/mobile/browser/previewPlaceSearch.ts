import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import gazetteerAssetId from '../../../apps/mobile/assets/gazetteer/gazetteer.db';
import { wrapExpoDatabase } from '../../../apps/mobile/src/adapters/storage/expoSqlConnection';
import { createGazetteer } from '../../../apps/mobile/src/database/gazetteer/gazetteer';
import type { PlaceSearch } from '../../../apps/mobile/src/ports/places/placeSearch';
import type { SqlConnection } from '../../../apps/mobile/src/ports/sqlConnection';
import { addFixedPlaces } from '../fakes/places/fixedPlaces';

/** Downloads the gazetteer before the app starts, as an installation does, so that search works offline. */
export async function createPreviewPlaceSearch(): Promise<PlaceSearch> {
  const response = await fetch(Asset.fromModule(gazetteerAssetId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const openConnection = async (): Promise<SqlConnection> =>
    wrapExpoDatabase(await deserializeDatabaseAsync(bytes));
  return addFixedPlaces(createGazetteer(openConnection));
}
