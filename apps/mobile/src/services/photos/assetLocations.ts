import { listAssetLocations, storeAssetLocations } from '../../database/photos/photoMatchRepository';
import type { AssetLocationRow } from '../../database/schema';
import type { LibraryAsset } from '../../domain/photos/photoMatching';
import type { ServiceContext } from '../serviceContext';

export type MatchContext = Pick<ServiceContext, 'database' | 'photoLibrary'>;

/** Returns locations by asset id. It reads from the library only assets that are new or modified. */
export async function loadAssetLocations(
  { database, photoLibrary }: MatchContext,
  assets: readonly LibraryAsset[],
): Promise<Map<string, AssetLocationRow>> {
  if (assets.length === 0) return new Map();

  const cachedRows = await listAssetLocations(
    database,
    assets.map((asset) => asset.localAssetId),
  );
  const rowsByAssetId = new Map(cachedRows.map((row) => [row.localAssetId, row]));
  const newRows: AssetLocationRow[] = [];

  for (const { localAssetId, modifiedAtMs } of assets) {
    if (rowsByAssetId.get(localAssetId)?.modifiedAtMs === modifiedAtMs) continue;
    // An unreadable asset leaves the cache unchanged, so that the next run reads it again.
    const location = await photoLibrary.readAssetLocation(localAssetId).catch(() => undefined);
    if (location === undefined) continue;

    const row = { localAssetId, modifiedAtMs, lat: location?.lat ?? null, lng: location?.lng ?? null };
    rowsByAssetId.set(localAssetId, row);
    newRows.push(row);
  }
  if (newRows.length > 0) await storeAssetLocations(database, newRows);
  return rowsByAssetId;
}
