import { listMatchesByEvent, replaceMatches } from '../../database/photos/photoMatchRepository';
import type { PhotoMatchRow } from '../../database/schema';
import {
  filterAssetsByWindow,
  getAutoPhotoId,
  getMatchCriteria,
  getMatchWindow,
  getSearchWindow,
  type LibraryAsset,
} from '../../domain/photos/photoMatching';
import type { Preferences } from '../../domain/preferences';
import type { EventId, EventSummary } from '../../domain/records';
import { getDistanceKm, hasCoordinates } from '../../domain/venues/coordinates';
import { loadAssetLocations, type MatchContext } from './assetLocations';

/** With `autoPhotos` off, matches that no longer qualify are removed and none are added. */
export type MatchSettings = Pick<Preferences, 'autoPhotos' | 'photoRadiusKm'>;

interface NearbyAsset extends LibraryAsset {
  distanceKm: number;
}

async function findNearbyAssets(
  context: MatchContext,
  event: EventSummary,
  radiusKm: number,
): Promise<NearbyAsset[]> {
  const criteria = getMatchCriteria(event);
  if (!criteria) return [];
  const candidates = await context.photoLibrary.listAssets(getSearchWindow(criteria));
  if (candidates.length === 0) return [];

  const assets = filterAssetsByWindow(candidates, getMatchWindow(criteria));
  const locations = await loadAssetLocations(context, assets);
  return assets.flatMap((asset) => {
    const location = locations.get(asset.localAssetId);
    if (!location || !hasCoordinates(location)) return [];
    const distanceKm = getDistanceKm(location, criteria.position);
    return distanceKm <= radiusKm ? { ...asset, distanceKm } : [];
  });
}

function createMatchRow(eventId: EventId, asset: NearbyAsset): PhotoMatchRow {
  const { localAssetId, takenAtMs, fileName, distanceKm } = asset;
  return {
    eventId,
    localAssetId,
    fileName,
    distanceKm,
    photoId: getAutoPhotoId(eventId, asset),
    takenAt: new Date(takenAtMs).toISOString(),
  };
}

/** Brings the stored matches of `events` up to date. Returns true if any changed. */
export async function matchPhotos(
  context: MatchContext,
  events: readonly EventSummary[],
  settings: MatchSettings,
): Promise<boolean> {
  const storedRowsByEvent = await listMatchesByEvent(
    context.database,
    events.map((event) => event.id),
  );
  const changedRowsByEvent = new Map<EventId, PhotoMatchRow[]>();

  for (const event of events) {
    const storedDistances = new Map(
      storedRowsByEvent.get(event.id)?.map((row) => [row.localAssetId, row.distanceKm]),
    );
    if (!settings.autoPhotos && storedDistances.size === 0) continue;

    const nearbyAssets = await findNearbyAssets(context, event, settings.photoRadiusKm);
    const assets = nearbyAssets.filter(
      (asset) => settings.autoPhotos || storedDistances.has(asset.localAssetId),
    );
    const isUnchanged =
      assets.length === storedDistances.size &&
      assets.every((asset) => storedDistances.get(asset.localAssetId) === asset.distanceKm);
    if (!isUnchanged)
      changedRowsByEvent.set(
        event.id,
        assets.map((asset) => createMatchRow(event.id, asset)),
      );
  }

  if (changedRowsByEvent.size === 0) return false;
  await replaceMatches(
    context.database,
    [...changedRowsByEvent.keys()],
    [...changedRowsByEvent.values()].flat(),
  );
  return true;
}
