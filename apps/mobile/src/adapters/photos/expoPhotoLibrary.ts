import * as MediaLibrary from 'expo-media-library';
import type { PhotoAccess } from '../../domain/photos/photos';
import type { PhotoLibrary } from '../../ports/photos/photoLibrary';

function getPhotoAccess({ status, accessPrivileges }: MediaLibrary.PermissionResponse): PhotoAccess {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

/** Every permission call names `photo`: the default includes video, which the manifest does not declare. */
export function createExpoPhotoLibrary(): PhotoLibrary {
  return {
    permission: {
      getStatus: async () => getPhotoAccess(await MediaLibrary.getPermissionsAsync(false, ['photo'])),
      requestAccess: async () => getPhotoAccess(await MediaLibrary.requestPermissionsAsync(false, ['photo'])),
    },
    selectMoreAssets: () => MediaLibrary.presentPermissionsPicker(['photo']),

    async listAssets({ startMs, endMs }) {
      const assets = await new MediaLibrary.Query()
        .eq(MediaLibrary.AssetField.MEDIA_TYPE, MediaLibrary.MediaType.IMAGE)
        .gte(MediaLibrary.AssetField.CREATION_TIME, startMs)
        .lt(MediaLibrary.AssetField.CREATION_TIME, endMs)
        .exeForMetadata();
      return assets.flatMap(({ id, creationTime, modificationTime, filename }) =>
        creationTime === null
          ? []
          : {
              localAssetId: id,
              takenAtMs: creationTime,
              modifiedAtMs: modificationTime ?? 0,
              fileName: filename ?? '',
            },
      );
    },

    async readAssetLocation(localAssetId) {
      const location = await new MediaLibrary.Asset(localAssetId).getLocation();
      if (!location) return null;
      const { latitude: lat, longitude: lng } = location;
      // Android reports a redacted location as NaN or as 0, 0.
      return Number.isFinite(lat) && Number.isFinite(lng) && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
    },

    // expo-image loads ph:// and content:// ids directly. Asset.getUri would download iCloud originals.
    getAssetUri: (localAssetId) => localAssetId,

    subscribeToChanges(onChange) {
      const subscription = MediaLibrary.addListener(onChange);
      return () => subscription.remove();
    },
  };
}
