import { listLiveVenues } from '../../database/import/importRepository';
import { groupByKey, memoizeByIdentity } from '../../domain/collections';
import type { ImportTable } from '../../domain/import/table/importTable';
import { getSpecificity, registerVenue, type KnownVenues } from '../../domain/import/venues/knownVenues';
import { getVenueKeys } from '../../domain/import/venues/venueComparison';
import { locateVenue, type LocatedVenue } from '../../domain/import/venues/venueLocation';
import { listVenueQueries, type VenueCells } from '../../domain/import/venues/venueQueries';
import type { VenueDraft } from '../../domain/records';
import type { PlanContext } from './importContext';
import type { Scheduler } from './scheduler';

/** The cache outlives a plan, so changing an option does not repeat the gazetteer look-ups. */
const getLocationCache = memoizeByIdentity<ImportTable, Map<string, LocatedVenue>>(() => new Map());

function getCellsKey({ name, city, region, country, position }: VenueCells): string {
  return `${name}\0${city}\0${region}\0${country}\0${position?.lat}\0${position?.lng}`;
}

/** Returns the distinct venues. Two gazetteer statements look up all that `locationCache` lacks. */
async function locateVenues(
  { placeSearch }: PlanContext,
  allCells: readonly VenueCells[],
  locationCache: Map<string, LocatedVenue>,
  scheduler: Scheduler,
): Promise<LocatedVenue[]> {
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
  return [...cellsByKey.keys()].flatMap((cellsKey) => locationCache.get(cellsKey) ?? []);
}

async function loadKnownVenues(
  { database, placeSearch }: PlanContext,
  scheduler: Scheduler,
): Promise<KnownVenues> {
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
  const locatedVenues = await locateVenues(context, allCells, getLocationCache(table), scheduler);
  locatedVenues.sort((first, second) => getSpecificity(second) - getSpecificity(first));
  const knownVenues = await loadKnownVenues(context, scheduler);
  const venuesByCellsKey = new Map(
    await scheduler.mapItems(
      locatedVenues,
      (located) => [getCellsKey(located.cells), registerVenue(located, knownVenues)] as const,
    ),
  );

  return (cells) => {
    const venue = venuesByCellsKey.get(getCellsKey(cells));
    if (!venue) throw new Error(`allCells has no venue with name=${cells.name}`);
    return venue;
  };
}
