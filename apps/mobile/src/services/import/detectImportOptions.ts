import { detectOptions } from '../../domain/import/columns/detectOptions';
import { listColumns } from '../../domain/import/columns/tableColumns';
import type { ImportOptions } from '../../domain/import/importOptions';
import type { ImportTable } from '../../domain/import/table/importTable';
import { getPlaceKey } from '../../domain/import/venues/placeKey';
import { isKnownQualifier } from '../../domain/import/venues/qualifiers';
import { parseCityText } from '../../domain/import/venues/venueQueries';
import type { PlanContext } from './importContext';

/** Many venues and artists share their name with a smaller town. */
const MIN_RECOGNIZED_POPULATION = 20_000;

/** Pass `hasHeader` to detect the columns again after the user has changed that option. */
export async function detectImportOptions(
  { placeSearch }: Pick<PlanContext, 'placeSearch'>,
  table: ImportTable,
  hasHeader = table.isHeaderDetected,
): Promise<ImportOptions> {
  const columns = listColumns(table, hasHeader);
  const examples = columns.flatMap((column) => column.examples);
  const citiesByKey = await placeSearch.findCitiesByKey(
    examples.map((text) => getPlaceKey(parseCityText(text).city)),
  );

  function isCityText(text: string): boolean {
    const { city, qualifiers } = parseCityText(text);
    const population = citiesByKey.get(getPlaceKey(city))?.[0]?.population ?? 0;
    if (population >= MIN_RECOGNIZED_POPULATION) return true;
    // "Morrison, CO" is a city, whereas "Bowery Ballroom, New York" is a venue.
    const [qualifier] = qualifiers;
    return (
      qualifier !== undefined &&
      isKnownQualifier(qualifier) &&
      (population > 0 || qualifier.placeKey.length <= 3)
    );
  }

  return { ...detectOptions(table, columns, isCityText), hasHeader };
}
