import Supercluster from 'supercluster';
import type { Coordinates } from '../venues/coordinates';
import type { LocatedVenueGroup } from './locatedVenues';
import { getViewportBounds, TILE_SIZE, type Size, type Viewport } from './projection';
import { fitViewport } from './viewportFitting';

const CLUSTER_RADIUS = 44;
/** Venues that are still clustered at this zoom, about 30 m apart, open as a list. */
const MAX_CLUSTER_ZOOM = 17;
/** Markers just outside the screen are mounted, so that a short pan does not reveal an empty edge. */
const OVERSCAN_FACTOR = 1.3;

export type MapItem =
  | { type: 'venue'; position: Coordinates; group: LocatedVenueGroup }
  | { type: 'cluster'; position: Coordinates; clusterId: number; venueCount: number };

export type ClusterExpansion =
  { type: 'zoom'; viewport: Viewport } | { type: 'list'; groups: LocatedVenueGroup[] };

export interface ClusterIndex {
  listVisibleItems(viewport: Viewport, size: Size): MapItem[];
  expandCluster(clusterId: number, size: Size): ClusterExpansion;
}

/** Building the index is the expensive step. It depends only on `groups`, never on the viewport. */
export function createClusterIndex(groups: readonly LocatedVenueGroup[]): ClusterIndex {
  const index = new Supercluster<{ group: LocatedVenueGroup }, object>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  index.load(
    groups.map((group) => ({
      type: 'Feature',
      properties: { group },
      geometry: { type: 'Point', coordinates: [group.record.lng, group.record.lat] },
    })),
  );

  return {
    listVisibleItems(viewport, { width, height }) {
      const { west, south, east, north } = getViewportBounds(viewport, {
        width: width * OVERSCAN_FACTOR,
        height: height * OVERSCAN_FACTOR,
      });
      const zoom = Math.min(MAX_CLUSTER_ZOOM, viewport.zoom);
      return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }): MapItem => {
        if ('group' in properties)
          return { type: 'venue', position: properties.group.record, group: properties.group };
        const [lng = 0, lat = 0] = geometry.coordinates;
        return {
          type: 'cluster',
          position: { lat, lng },
          clusterId: properties.cluster_id,
          venueCount: properties.point_count,
        };
      });
    },

    expandCluster(clusterId, size) {
      const clusterGroups = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.group);
      const splitZoom = index.getClusterExpansionZoom(clusterId);
      if (splitZoom > MAX_CLUSTER_ZOOM) return { type: 'list', groups: clusterGroups };

      const { center, zoom } = fitViewport(
        clusterGroups.map((group) => group.record),
        size,
        MAX_CLUSTER_ZOOM,
      );
      // Native maps adjust a requested region slightly, which must not drop the zoom below `splitZoom`.
      return { type: 'zoom', viewport: { center, zoom: Math.max(zoom, splitZoom + 0.3) } };
    },
  };
}
