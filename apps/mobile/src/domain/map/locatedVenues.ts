import { memoizeByIdentity } from '../collections';
import type { RecordGroup } from '../events/grouping';
import { listVenueGroups } from '../events/suggestions';
import type { Catalog, Venue } from '../records';
import { hasCoordinates, type Coordinates } from '../venues/coordinates';

export type LocatedVenueGroup = RecordGroup<Venue & Coordinates>;

export interface MapVenues {
  located: LocatedVenueGroup[];
  unlocated: RecordGroup<Venue>[];
}

function isLocated(group: RecordGroup<Venue>): group is LocatedVenueGroup {
  return hasCoordinates(group.record);
}

/** The venues that have at least one event. */
export const getMapVenues = memoizeByIdentity((catalog: Catalog): MapVenues => {
  const groups = listVenueGroups(catalog).filter((group) => group.events.length > 0);
  return { located: groups.filter(isLocated), unlocated: groups.filter((group) => !isLocated(group)) };
});
