import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import gazetteerAssetId from '../../../apps/mobile/assets/gazetteer/gazetteer.db';
import { wrapExpoDatabase } from '../../../apps/mobile/src/adapters/storage/expoSqlConnection';
import { createGazetteer } from '../../../apps/mobile/src/database/gazetteer/gazetteer';
import type { PlaceSearch } from '../../../apps/mobile/src/ports/places/placeSearch';
import type { SqlConnection } from '../../../apps/mobile/src/ports/sqlConnection';
import { addFixedPlaces } from '../fakes/places/fixedPlaces';

async function openGazetteerInMemory(): Promise<SqlConnection> {
  const response = await fetch(Asset.fromModule(gazetteerAssetId).uri);
  return wrapExpoDatabase(await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer())));
}

export function createPreviewPlaceSearch(): PlaceSearch {
  return addFixedPlaces(createGazetteer(openGazetteerInMemory));
}
