import { listLiveVenues } from '../../database/import/importRepository';
import { groupByKey, memoizeByIdentity } from '../../domain/collections';
import type { ImportTable } from '../../domain/import/table/importTable';
import {
  findStoredVenue,
  getVenueKeys,
  type StoredVenueIndex,
} from '../../domain/import/venues/storedVenues';
import { locateVenue, type LocatedVenue } from '../../domain/import/venues/venueLocation';
import { listVenueQueries, type VenueCells } from '../../domain/import/venues/venueQueries';
import { createSpellingUnifier, createVenueRegistry } from '../../domain/import/venues/venueRegistry';
import type { VenueDraft } from '../../domain/records';
import type { PlanContext } from './importContext';
import type { Scheduler } from './scheduler';

/** The cache outlives a plan, so changing an option does not repeat the gazetteer look-ups. */
const getLocationCache = memoizeByIdentity<ImportTable, Map<string, LocatedVenue>>(() => new Map());

function getCellsKey({ name, city, region, country, position }: VenueCells): string {
  return `${name}\0${city}\0${region}\0${country}\0${position?.lat}\0${position?.lng}`;
}

/** Adds the venues that `locationCache` lacks, with two gazetteer statements for all of them. */
async function locateVenues(
  { placeSearch }: PlanContext,
  allCells: readonly VenueCells[],
  locationCache: Map<string, LocatedVenue>,
  scheduler: Scheduler,
): Promise<void> {
  const cellsByKey = new Map<string, VenueCells>();
  await scheduler.mapItems(allCells, (cells) => cellsByKey.set(getCellsKey(cells), cells));
  const uncachedEntries = [...cellsByKey].filter(([cellsKey]) => !locationCache.has(cellsKey));
  const requests = await scheduler.mapItems(uncachedEntries, ([cellsKey, cells]) => ({
    cellsKey,
    cells,
    queries: listVenueQueries(cells),
  }));

  const candidates = requests.flatMap((request) => request.queries.candidates);
  const matches = {
    citiesByKey: await placeSearch.findCitiesByKey(candidates.map((query) => query.cityKey)),
    venuesByKey: await placeSearch.findVenuesByKey(candidates.map((query) => query.nameKey)),
  };
  await scheduler.mapItems(requests, ({ cellsKey, cells, queries }) =>
    locationCache.set(cellsKey, locateVenue(cells, queries, matches)),
  );
}

async function loadStoredVenueIndex(
  { database, placeSearch }: PlanContext,
  scheduler: Scheduler,
): Promise<StoredVenueIndex> {
  const venues = await listLiveVenues(database);
  return {
    venuesByNameKey: await scheduler.groupItems(venues, (venue) => getVenueKeys(venue).nameKey),
    venuesByPlaceId: groupByKey(venues, (venue) => venue.providerPlaceId),
    citiesByKey: await placeSearch.findCitiesByKey(venues.map((venue) => getVenueKeys(venue).cityKey)),
  };
}

/** The resolver accepts any member of `allCells`, and returns one object per distinct venue. */
export async function createVenueResolver(
  context: PlanContext,
  table: ImportTable,
  allCells: readonly VenueCells[],
  scheduler: Scheduler,
): Promise<(cells: VenueCells) => VenueDraft> {
  const locationCache = getLocationCache(table);
  await locateVenues(context, allCells, locationCache, scheduler);
  const storedVenueIndex = await loadStoredVenueIndex(context, scheduler);
  const registerNewVenue = createVenueRegistry<VenueDraft>([], (venue) => venue);
  const unifySpelling = createSpellingUnifier();
  const venuesByCellsKey = new Map<string, VenueDraft>();

  return (cells) => {
    const cellsKey = getCellsKey(cells);
    const located = locationCache.get(cellsKey);
    if (!located) throw new Error(`allCells has no venue with name=${cells.name}`);

    const venue =
      venuesByCellsKey.get(cellsKey) ??
      findStoredVenue(cells, located, storedVenueIndex) ??
      registerNewVenue(cells.isLiteral ? located.venue : unifySpelling(located.venue));
    venuesByCellsKey.set(cellsKey, venue);
    return venue;
  };
}
